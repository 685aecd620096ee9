package scam

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/net/publicsuffix"
)

var (
	obfuscationReplacer = newObfuscationReplacer()
	spelledAtPattern    = regexp.MustCompile(` at ([a-z0-9-]+ dot (?:com|net|org|edu)|(?:gmail|hotmail|outlook|yahoo|icloud|qq|naver|protonmail)\.com)`)
	emailPattern        = regexp.MustCompile(`[a-z0-9._+-]+@[a-z0-9-]+(?:\.[a-z0-9-]+)*\.[a-z]{2,}`)
	// "com" is Portuguese for "with".
	portugueseWithPattern = regexp.MustCompile(`\.(com (?:certeza|voc|vc|prazer|calma|licen|uma |meu |minha |quem ))`)
	compoundNamePattern   = regexp.MustCompile(`[a-z]{4}-[a-z]{3}`)
	ipAddressPattern      = regexp.MustCompile(`^\d{1,3}(?:\.\d{1,3}){3}$`)

	// nonLinkNames are degrees and technologies that are spelled like domains.
	nonLinkNames = []string{"b.com", "m.com", "asp.net", "vb.net"}

	trustedSuffixes = []string{".gov.au", ".edu.au"}
	// commonTopLevelDomains are not also words, so "name.tld" alone is a link and not a missing space.
	commonTopLevelDomains = strings.Fields("com net org info biz io co xyz icu vip cc ly gl gg tk cf ru cn uk nz au kr vn br np th hk sg ws")
	// wordTopLevelDomains are also words, so they count only after a long name.
	wordTopLevelDomains = strings.Fields("app site online top club link click shop store tech website page homes rentals me id")
)

func hasEmailAddress(text string) bool {
	return strings.Contains(text, "@") && emailPattern.MatchString(text)
}

// hasUnknownLink reports whether text has a URL or bare domain outside trustedSuffixes.
func hasUnknownLink(text string) bool {
	words := strings.FieldsFunc(text, func(character rune) bool {
		return character > '~' || strings.ContainsRune(" \t\r\n,;!()[]<>\"'", character)
	})
	return slices.ContainsFunc(words, isUnknownLink)
}

func isUnknownLink(word string) bool {
	if addresses := strings.Split(word, "://"); len(addresses) > 1 {
		return slices.ContainsFunc(addresses[1:], func(address string) bool {
			hostname, _ := splitAddress(address)
			// The part before "@" is user information: "https://nsw.gov.au@host" opens host.
			return !isTrustedHostname(hostname[strings.LastIndex(hostname, "@")+1:])
		})
	}
	if !strings.Contains(word, ".") {
		return false
	}
	if label, address, hasLabel := strings.Cut(word, ":"); hasLabel && !strings.Contains(label, ".") {
		word = address
	}
	hostname, hasPath := splitAddress(word)
	hostname = hostname[strings.LastIndex(hostname, "..")+1:]
	return !strings.Contains(hostname, "@") && !isTrustedHostname(hostname) && isBareDomain(hostname, hasPath)
}

func splitAddress(address string) (hostname string, hasPath bool) {
	if index := strings.IndexAny(address, `/\?#`); index >= 0 {
		hasPath = address[index] == '/' && index+1 < len(address)
		address = address[:index]
	}
	if index := strings.LastIndex(address, ":"); index > strings.LastIndex(address, "@") {
		address = address[:index]
	}
	return strings.Trim(address, ".-*_"), hasPath
}

func isBareDomain(hostname string, hasPath bool) bool {
	if ipAddressPattern.MatchString(hostname) {
		return hasPath
	}
	if !hasPath && slices.Contains(nonLinkNames, hostname) {
		return false
	}
	labels := strings.Split(hostname, ".")
	topLevelDomain := labels[len(labels)-1]
	isNotLetter := func(character rune) bool { return !isLatinLetter(character) }
	if len(labels) < 2 || slices.Contains(labels, "") || len(topLevelDomain) < 2 || strings.ContainsFunc(topLevelDomain, isNotLetter) {
		return false
	}
	if labels[0] == "www" || slices.Contains(commonTopLevelDomains, topLevelDomain) {
		return true
	}
	const minLongNameLength = 10
	name := labels[len(labels)-2]
	isLongName := len(name) >= minLongNameLength || len(labels) > 2
	suffix, isRegistered := publicsuffix.PublicSuffix(hostname)
	hasMultipleLabelSuffix := strings.Contains(suffix, ".") && suffix != hostname
	return hasMultipleLabelSuffix || compoundNamePattern.MatchString(name) || hasPath && (isRegistered || isLongName) ||
		isLongName && slices.Contains(wordTopLevelDomains, topLevelDomain)
}

func isTrustedHostname(hostname string) bool {
	return slices.ContainsFunc(trustedSuffixes, func(suffix string) bool { return strings.HasSuffix("."+hostname, suffix) })
}

// revealAddresses rewrites "name (at) host [dot] com" as "name@host.com".
func revealAddresses(text string) string {
	text = obfuscationReplacer.Replace(spelledAtPattern.ReplaceAllString(text, "@$1"))
	return portugueseWithPattern.ReplaceAllString(text, ". $1")
}

func newObfuscationReplacer() *strings.Replacer {
	var pairs []string
	for _, brackets := range []string{"()", "[]", "{}"} {
		for word, character := range map[string]string{".": ".", "dot": ".", "@": "@", "at": "@"} {
			bracketed := brackets[:1] + word + brackets[1:]
			pairs = append(pairs, " "+bracketed+" ", character, bracketed, character)
		}
	}
	for _, word := range []string{".", "dot", "punto", "ponto", "titik", "chấm"} {
		pairs = append(pairs, " "+word+" ", ".")
	}
	return strings.NewReplacer(append(pairs, " .com", ".com", " @ ", "@", " arroba ", "@")...)
}
