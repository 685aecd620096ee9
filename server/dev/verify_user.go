package main

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"verandah/server/internal/model"
)

// newVerifyUserHandler lets end-to-end flows mark a new user's ID as verified without a moderator.
func newVerifyUserHandler(db *gorm.DB) gin.HandlerFunc {
	return func(c *gin.Context) {
		err := db.WithContext(c.Request.Context()).Model(&model.User{}).Where("id = ?", c.Param("id")).Update("id_status", model.IDStatusVerified).Error
		if err != nil {
			c.String(http.StatusBadRequest, err.Error())
			return
		}
		c.Status(http.StatusNoContent)
	}
}
