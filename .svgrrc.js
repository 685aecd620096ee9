// SVGO shortens every file's gradient IDs to a, b, c, which collide when two drawings share a page.
module.exports = { svgo: false };
