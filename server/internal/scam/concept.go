package scam

// concept is a bit set of meanings. Each is a section name in the term files.
type concept uint64

const (
	// Grammar.
	neutral        concept = 1 << iota // Hides the shorter terms inside it: "no worries", "Bond University".
	common                             // A frequent word, used only to identify the language.
	spelling                           // A word that is also recognised with one typing error.
	digit                              // A digit written as a word.
	conjunction                        // Starts a new clause: "but".
	negation                           // Negates what follows it in the clause.
	clauseNegation                     // Negates its whole clause, in verb-final languages.
	warning                            // Makes the sentence a warning or an account of someone else's words.
	verdict                            // Makes the previous sentence a warning too: "that is a scam".
	question                           // Asks about terms: "how much", "do I need".
	unrelated                          // A topic other than the room: "birthday", "my parents sent".
	before                             // Precedes its object: "before the viewing".
	beforeSuffix                       // Follows its object: "看房前".
	after                              // Precedes its object: "after the viewing".
	afterSuffix                        // Follows its object: "看房后", "pay, then".

	// Payment.
	money         // "bond", "fee", an amount.
	pay           // A verb that implies money: "pay".
	send          // A verb that means payment only beside money: "send".
	otherObject   // Something other than money that can be sent: "photos".
	demand        // An imperative or obligation: "please", "must".
	urgency       // "now", "first".
	hold          // Keeping the room for the recipient: "to secure".
	viewing       // Seeing the room.
	access        // What a scammer withholds: "address", "keys".
	tenancyStart  // Signing or moving in.
	deferral      // Postpones payment on its own: "on the day you move in".
	paymentTerms  // Describes routine payment: "fortnightly".
	ownPayment    // The sender pays, or the payment is already made: "I paid".
	paymentDemand // A demand for early payment on its own: "viewing fee".
	account       // A bank account or wallet.
	method        // An untraceable payment method.
	proposal      // Offers or chooses a method: "accept", "via".

	// Contact.
	channel        // A messenger, email or telephone.
	contactVerb    // Uses or asks for a channel: "add me", "do you have".
	contactRequest // Leaves the app on its own: "your number".
	referenceLabel // Introduces digits that are not a phone number: "BSB".

	// Location.
	abroad     // "overseas".
	country    // A foreign country or city.
	located    // Present location: "working in".
	away       // A long absence that may be domestic: "interstate".
	cannotShow // "cannot show you the room".
	landlord   // The sender or the owner.
	thirdParty // The recipient, a housemate or another person.
	notCurrent // Finished or future travel, or origin.
)

var conceptsByName = map[string]concept{
	"neutral": neutral, "common": common, "spelling": spelling, "digit": digit, "conjunction": conjunction,
	"negation": negation, "clauseNegation": clauseNegation, "warning": warning, "verdict": verdict,
	"question": question, "unrelated": unrelated,
	"before": before, "beforeSuffix": beforeSuffix, "after": after, "afterSuffix": afterSuffix,
	"money": money, "pay": pay, "send": send, "otherObject": otherObject, "demand": demand, "urgency": urgency,
	"hold": hold, "viewing": viewing, "access": access, "tenancyStart": tenancyStart, "deferral": deferral,
	"paymentTerms": paymentTerms, "ownPayment": ownPayment, "paymentDemand": paymentDemand,
	"account": account, "method": method, "proposal": proposal,
	"channel": channel, "contactVerb": contactVerb, "contactRequest": contactRequest, "referenceLabel": referenceLabel,
	"abroad": abroad, "country": country, "located": located, "away": away, "cannotShow": cannotShow,
	"landlord": landlord, "thirdParty": thirdParty, "notCurrent": notCurrent,
}
