package scam

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestBondRequestBeforeViewingIsFlagged(t *testing.T) {
	actual := Check(Message{Text: "Please transfer the bond today before the viewing", IsSenderHost: true})

	assert.Equal(t, []Flag{FlagPaymentBeforeInspection}, actual.Flags)
}

func TestOrdinaryListingTermsPass(t *testing.T) {
	assert.Empty(t, CheckListingText("Bond is 4 weeks, rent paid in advance. Available now."))
}
