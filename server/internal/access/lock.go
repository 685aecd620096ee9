package access

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/model"
)

// LockUser returns userID's row, locked against suspension, deletion and the user's other locking requests.
// To prevent deadlocks, a transaction locks users first, then listings, groups, threads and media, in that order.
func LockUser(tx *gorm.DB, userID uuid.UUID) (*model.User, error) {
	var user model.User
	if err := tx.Clauses(database.ForUpdate).Take(&user, "id = ?", userID).Error; err != nil {
		notFoundError := apperror.NotFound.Errorf("userId %s does not exist", userID)
		return nil, database.ReplaceNotFound(fmt.Errorf("lock userId %s: %w", userID, err), notFoundError)
	}
	return &user, nil
}

// LockUsers is LockUser for several users, in ID order. It ignores an ID that names no user.
func LockUsers(tx *gorm.DB, userIDs ...uuid.UUID) error {
	if err := tx.Clauses(database.ForUpdate).Select("id").Order("id").Find(&[]model.User{}, "id IN ?", userIDs).Error; err != nil {
		return fmt.Errorf("lock userIds %v: %w", userIDs, err)
	}
	return nil
}
