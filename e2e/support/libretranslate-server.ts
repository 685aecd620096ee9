// A loopback server with LibreTranslate's API. Like the real one, it has no Nepali model.
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { ENGINE_SENTENCE, LIBRETRANSLATE_PORT } from './libretranslate';

const LANGUAGE_CODES = ['en', 'zh-Hans', 'hi', 'es', 'vi', 'ko', 'pt-BR', 'th', 'id'];

function translateText({ q, target }: { q: string; target: string }) {
  if (q !== ENGINE_SENTENCE.es) return { translatedText: q };
  return {
    translatedText: target === 'en' ? ENGINE_SENTENCE.en : q,
    detectedLanguage: { language: 'es', confidence: 90 },
  };
}

createServer(async (request, response) => {
  const body =
    request.url === '/translate'
      ? translateText((await json(request)) as Parameters<typeof translateText>[0])
      : LANGUAGE_CODES.map((code) => ({ code, name: code, targets: LANGUAGE_CODES }));
  response.setHeader('Content-Type', 'application/json').end(JSON.stringify(body));
}).listen(LIBRETRANSLATE_PORT, '127.0.0.1');
