package listing

import (
	"context"
	"crypto/sha256"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"verandah/server/internal/access"
	"verandah/server/internal/model"
)

const translationTimeout = 10 * time.Second

// TranslationStatus says what a Translation holds.
type TranslationStatus string

// The translation states. With TranslationUnavailable, the parts that failed are the originals.
const (
	TranslationComplete    TranslationStatus = "translated"
	TranslationNotNeeded   TranslationStatus = "original"
	TranslationUnavailable TranslationStatus = "unavailable"
)

// Translation is a listing's free text in a reader's language.
type Translation struct {
	Status      TranslationStatus
	Title       string
	Description string
	BillsNote   string
	HouseRules  []string
}

// TranslateListing returns a listing's free text in reader's language.
func (s *Service) TranslateListing(ctx context.Context, reader *model.User, listingID uuid.UUID) (Translation, error) {
	listing, err := access.GetVisibleListing(s.DB.WithContext(ctx), reader.ID, listingID)
	if err != nil {
		return Translation{}, err
	}
	originals := listTextParts(listing)
	parts, isComplete := originals, true
	if reader.Language != listing.Language {
		if parts, isComplete, err = s.translateParts(ctx, listing, originals, reader.Language); err != nil {
			return Translation{}, err
		}
	}

	translation := Translation{Status: TranslationComplete, Title: parts[0], Description: parts[1], BillsNote: parts[2], HouseRules: parts[3:]}
	if !isComplete {
		translation.Status = TranslationUnavailable
	} else if slices.Equal(parts, originals) {
		translation.Status = TranslationNotNeeded
	}
	return translation, nil
}

func listTextParts(listing *model.Listing) []string {
	return append([]string{listing.Title, listing.Description, listing.BillsNote}, listing.HouseRules...)
}

// translateParts caches each part under the hash of its original, so an edit never shows an outdated translation.
func (s *Service) translateParts(ctx context.Context, listing *model.Listing, originals []string, language model.Language) ([]string, bool, error) {
	db := s.DB.WithContext(ctx)
	var cachedRows []model.ListingTranslation
	if err := db.Find(&cachedRows, "listing_id = ? AND language = ?", listing.ID, language).Error; err != nil {
		return nil, false, fmt.Errorf("read translations of listingId %s: %w", listing.ID, err)
	}

	engineContext, cancel := context.WithTimeout(ctx, translationTimeout)
	defer cancel()
	var (
		parts      = slices.Clone(originals)
		newRows    []model.ListingTranslation
		isComplete = true
		mutex      sync.Mutex
		group      sync.WaitGroup
	)
	for index, original := range originals {
		sourceHash := sha256.Sum256([]byte(original))
		cachedIndex := slices.IndexFunc(cachedRows, func(row model.ListingTranslation) bool { return [32]byte(row.SourceHash) == sourceHash })
		if cachedIndex >= 0 {
			parts[index] = cachedRows[cachedIndex].Text
		} else if original != "" {
			group.Go(func() {
				text, err := s.Translator.Translate(engineContext, original, string(listing.Language), string(language))
				mutex.Lock()
				defer mutex.Unlock()
				if err != nil {
					isComplete = false
					return
				}
				parts[index] = text
				newRows = append(newRows, model.ListingTranslation{ListingID: listing.ID, Language: language, SourceHash: sourceHash[:], Text: text})
			})
		}
	}
	group.Wait()

	if len(newRows) > 0 {
		if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&newRows).Error; err != nil {
			return nil, false, fmt.Errorf("cache translations of listingId %s: %w", listing.ID, err)
		}
	}
	return parts, isComplete, nil
}
