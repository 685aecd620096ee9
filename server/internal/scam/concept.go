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
	negationSuffix                     // Negates what precedes it in the clause.
	warning                            // Makes the sentence a warning or an account of someone else's words.
	verdict                            // Makes the previous sentence a warning too: "that is a scam".
	stranger                           // Someone outside the conversation: "another host".
	reported                           // Reports what a stranger said: "told me".
	question                           // Asks about terms: "how much", "do I need".
	unrelated                          // A topic other than the room: "birthday", "my parents sent".
	before                             // Precedes its object: "before the viewing".
	beforeSuffix                       // Follows its object: "看房前".
	after                              // Precedes its object: "after the viewing".
	afterSuffix                        // Follows its object: "看房后", "pay, then".
	consequence                        // Follows a condition, which only counts if it is a payment: "pay and I will".

	// Payment.
	money         // "bond", "fee", an amount.
	pay           // A verb that implies money: "pay".
	send          // A verb that means payment only beside money: "send".
	otherObject   // Something other than money that can be sent: "photos".
	demand        // An imperative or obligation: "please", "must".
	obligation    // A demand that a student may only be asking about: "must".
	urgency       // "now", "first".
	advance       // Urgency that is ordinary in a listing's terms: "up front".
	amount        // A round number or "two weeks", which is money beside a payment verb.
	advanceFee    // Money that by its name precedes a tenancy: "holding deposit".
	fee           // A charge, as opposed to rent or bond.
	pressure      // Competition for the room: "lots of interest".
	reletting     // Giving the room to another applicant: "it goes to the next person".
	receive       // Money arriving: "once it clears".
	hold          // Keeping the room for the recipient: "to secure".
	viewing       // Seeing the room.
	access        // What a scammer withholds: "address", "keys".
	keys          // Access that a listing may ordinarily make conditional on payment.
	tenancyStart  // Signing or moving in.
	deferral      // Postpones payment on its own: "on the day you move in".
	paymentTerms  // Describes routine payment: "fortnightly".
	ownPayment    // The sender pays, or the payment is already made: "I paid".
	otherExpense  // A household cost: "electricity".
	information   // Facts about money instead of money: "the amounts again".
	paymentDemand // A demand for early payment on its own: "viewing fee".
	account       // A bank account or wallet.
	method        // An untraceable payment method.
	proposal      // Offers or chooses a method: "accept", "via".

	// Contact.
	channel        // A way to make contact: "email".
	messenger      // A named messenger, which needs no verb.
	channelTopic   // Discusses a messenger without proposing it: "group", "my mother".
	contactVerb    // Uses or asks for a channel: "add me", "do you have".
	contactRequest // Leaves the app on its own: "your number".
	referenceLabel // Introduces digits that are not a phone number: "BSB".

	// Location.
	abroad      // "overseas".
	country     // A foreign country or city.
	located     // Present location: "working in".
	away        // A long absence that may be domestic: "interstate".
	cannotShow  // "cannot show you the room".
	longAbsence // "until next year".
	landlord    // The sender or the owner.
	thirdParty  // The recipient, a housemate or another person.
	notCurrent  // Finished or future travel, or origin.
)

var conceptsByName = map[string]concept{
	"neutral": neutral, "common": common, "spelling": spelling, "digit": digit, "conjunction": conjunction,
	"negation": negation, "clauseNegation": clauseNegation, "warning": warning, "verdict": verdict,
	"stranger": stranger, "reported": reported, "consequence": consequence, "advance": advance,
	"amount": amount, "advanceFee": advanceFee, "pressure": pressure, "receive": receive, "reletting": reletting,
	"negationSuffix": negationSuffix, "obligation": obligation, "messenger": messenger, "channelTopic": channelTopic,
	"fee": fee, "keys": keys, "otherExpense": otherExpense, "information": information, "longAbsence": longAbsence,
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
