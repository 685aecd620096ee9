package scam

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/net/publicsuffix"
)

var (
	obfuscatedDotPattern = regexp.MustCompile(` ?[\[({] ?(?:\.|dot) ?[\])}] ?| (?:dot|punto|ponto|titik|chấm) | \. `)
	obfuscatedAtPattern  = regexp.MustCompile(` ?[\[({] ?(?:@|at) ?[\])}] ?| arroba | @ `)
	spelledEmailPattern  = regexp.MustCompile(`[a-z0-9] at ([a-z0-9-]+ (?:dot|\.) (?:com|net|org|edu)|(?:gmail|hotmail|outlook|yahoo|icloud|qq|naver)\.com)\b`)
	emailPattern         = regexp.MustCompile(`[a-z0-9._+-]+@[a-z0-9-]+(?:\.[a-z0-9-]+)*\.[a-z]{2,}`)
	ipAddressPattern     = regexp.MustCompile(`^\d{1,3}(?:\.\d{1,3}){3}$`)

	trustedSuffixes = []string{".gov.au", ".edu.au"}
	// commonTopLevelDomains are not also words, so "name.tld" alone is a link and not a missing space.
	commonTopLevelDomains = strings.Fields("com net org info biz io co xyz app site online top club icu vip cc ly gl gg tk ml ga cf " +
		"ru cn uk nz au kr vn br np th hk sg tv ws pw link click shop store tech website")
)

func hasEmailAddress(text string) bool {
	text = revealAddresses(text)
	return strings.Contains(text, "@") && emailPattern.MatchString(text)
}

// hasUnknownLink reports whether text has a URL or bare domain outside trustedSuffixes.
func hasUnknownLink(text string) bool {
	words := strings.FieldsFunc(revealAddresses(text), func(character rune) bool {
		return character > '~' || strings.ContainsRune(" \t\r\n,;!()[]<>\"'", character)
	})
	return slices.ContainsFunc(words, isUnknownLink)
}

func isUnknownLink(word string) bool {
	if !strings.Contains(word, ".") {
		return false
	}
	if addresses := strings.Split(word, "://"); len(addresses) > 1 {
		return slices.ContainsFunc(addresses[1:], func(address string) bool {
			hostname, _ := splitAddress(address)
			// The part before "@" is user information: "https://nsw.gov.au@host" opens host.
			return !isTrustedHostname(hostname[strings.LastIndex(hostname, "@")+1:])
		})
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
	labels := strings.Split(hostname, ".")
	topLevelDomain := labels[len(labels)-1]
	isNotLetter := func(character rune) bool { return !isLatinLetter(character) }
	if len(labels) < 2 || slices.Contains(labels, "") || len(topLevelDomain) < 2 || strings.ContainsFunc(topLevelDomain, isNotLetter) {
		return false
	}
	if labels[0] == "www" || slices.Contains(commonTopLevelDomains, topLevelDomain) {
		return true
	}
	suffix, isRegistered := publicsuffix.PublicSuffix(hostname)
	hasHyphenatedName := strings.Contains(labels[len(labels)-2], "-") && isLatinLetter(rune(hostname[0]))
	if isRegistered {
		return hasPath || hasHyphenatedName || strings.Contains(suffix, ".") && suffix != hostname
	}
	return strings.Contains(suffix, ".") || hasPath && (hasHyphenatedName || len(hostname) > 12)
}

func isTrustedHostname(hostname string) bool {
	return slices.ContainsFunc(trustedSuffixes, func(suffix string) bool { return strings.HasSuffix("."+hostname, suffix) })
}

// revealAddresses rewrites "name (at) host [dot] com" as "name@host.com".
func revealAddresses(text string) string {
	if strings.Contains(text, " at ") {
		text = spelledEmailPattern.ReplaceAllString(text, "x@$1")
	}
	containsMarker := func(marker string) bool { return strings.Contains(text, marker) }
	if slices.ContainsFunc([]string{"(", "[", "{", " . ", " @ ", " dot ", "nto ", " titik ", " chấm ", " arroba "}, containsMarker) {
		text = obfuscatedAtPattern.ReplaceAllString(obfuscatedDotPattern.ReplaceAllString(text, "."), "@")
	}
	return text
}
