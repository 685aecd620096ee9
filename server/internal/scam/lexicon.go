package scam

import (
	"embed"
	"fmt"
	"strings"
)

//go:embed terms/*.txt
var termFiles embed.FS

// languages lists the term files. English is first because it is mixed into all the others.
var languages = [...]string{"en", "zh", "hi", "ne", "es", "vi", "ko", "pt", "th", "id"}

const englishIndex = 0

type term struct {
	concepts      concept
	languageIndex int
	accented      string
	spaceCount    int
	isPrefix      bool
}

// rootNode is the trie's first node. The others are numbered in order of creation.
const rootNode int32 = 0

type trieEdge struct {
	parent int32
	letter rune
}

// lexicon is a trie that indexes terms by their unaccented letters, without spaces.
// Its nodes are numbers, because the garbage collector would otherwise visit each of them in every cycle.
type lexicon struct {
	childNodes  map[trieEdge]int32
	termsByNode map[int32][]term
	spelling    spellingIndex
}

var defaultLexicon = mustLoadLexicon()

func newLexicon() *lexicon {
	return &lexicon{childNodes: map[trieEdge]int32{}, termsByNode: map[int32][]term{}, spelling: newSpellingIndex()}
}

func mustLoadLexicon() *lexicon {
	loaded := newLexicon()
	for languageIndex, language := range languages {
		content, err := termFiles.ReadFile("terms/" + language + ".txt")
		if err == nil {
			err = loaded.addTermFile(string(content), languageIndex)
		}
		if err != nil {
			panic(fmt.Sprintf("embedded term file for language %q is invalid: %v", language, err))
		}
		for _, name := range listForeignCountries(language) {
			loaded.addTerm(normalizeText(name), country, languageIndex)
		}
	}
	return loaded
}

// addTermFile reads lines of the form "concept concept: term, term".
func (l *lexicon) addTermFile(content string, languageIndex int) error {
	for lineIndex, line := range strings.Split(content, "\n") {
		if line == "" || strings.HasPrefix(line, "#") {
			continue
		}
		names, patterns, _ := strings.Cut(line, ":")
		var concepts concept
		for name := range strings.FieldsSeq(names) {
			if conceptsByName[name] == 0 {
				return fmt.Errorf("line %d names unknown concept %q", lineIndex+1, name)
			}
			concepts |= conceptsByName[name]
		}
		for pattern := range strings.SplitSeq(normalizeText(patterns), ",") {
			if strings.Count(pattern, "(") != strings.Count(pattern, ")") {
				return fmt.Errorf("line %d has unbalanced parentheses in %q", lineIndex+1, pattern)
			}
			for _, text := range expandAlternatives(pattern) {
				l.addTerm(strings.TrimSpace(text), concepts, languageIndex)
			}
		}
	}
	return nil
}

// expandAlternatives turns "(a|b) c" into "a c" and "b c". Groups do not nest.
func expandAlternatives(pattern string) []string {
	prefix, remainder, hasGroup := strings.Cut(pattern, "(")
	if !hasGroup {
		return []string{pattern}
	}
	group, suffix, _ := strings.Cut(remainder, ")")
	var expansions []string
	for _, ending := range expandAlternatives(suffix) {
		for alternative := range strings.SplitSeq(group, "|") {
			expansions = append(expansions, prefix+alternative+ending)
		}
	}
	return expansions
}

func (l *lexicon) addTerm(text string, concepts concept, languageIndex int) {
	text, isPrefix := strings.CutSuffix(text, "*")
	wordCount := 0
	symbols := splitSymbols(text, func(word []rune) []rune {
		wordCount++
		if isLatinLetter(removeAccent(word[0])) {
			l.spelling.addWord(strings.Map(removeAccent, string(word)), concepts&spelling != 0)
		}
		return word
	})
	if len(symbols) == 0 {
		return
	}
	node := rootNode
	var accented []rune
	for _, current := range symbols {
		edge := trieEdge{node, current.base}
		if l.childNodes[edge] == rootNode {
			l.childNodes[edge] = int32(len(l.childNodes) + 1)
		}
		node = l.childNodes[edge]
		accented = append(accented, current.accented)
	}
	l.termsByNode[node] = append(l.termsByNode[node], term{concepts, languageIndex, string(accented), wordCount - 1, isPrefix})
}
