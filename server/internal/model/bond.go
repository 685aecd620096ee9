package model

import (
	"time"

	"github.com/google/uuid"
)

// BondRule holds one state's bond rules.
type BondRule struct {
	State         State `gorm:"primaryKey"`
	MaxWeeks      int
	LodgeBody     string
	LodgeDays     int
	LodgeDaysUnit string
	WebsiteURL    string
	// Notes maps a language code to the state's exceptions.
	Notes     map[string]string `gorm:"serializer:json"`
	UpdatedAt time.Time         `gorm:"autoUpdateTime:false"`
}

// GetMaxBondAmount returns the bond cap for rentWeekly.
func (r BondRule) GetMaxBondAmount(rentWeekly int) int {
	return rentWeekly * r.MaxWeeks
}

// BondRuleChange records one edit of a BondRule.
type BondRuleChange struct {
	ID          uuid.UUID `gorm:"default:gen_random_uuid()"`
	State       State
	ModeratorID *uuid.UUID
	Moderator   *User
	Rule        BondRule `gorm:"serializer:json"`
	CreatedAt   time.Time
}

// ReceiptResult is the verdict on a receipt or on one of its findings.
type ReceiptResult string

// The receipt results.
const (
	ReceiptPending ReceiptResult = "pending"
	ReceiptPass    ReceiptResult = "pass"
	ReceiptWarn    ReceiptResult = "warn"
	ReceiptFail    ReceiptResult = "fail"
)

// ReceiptFinding is one observation, with the values that were read from the receipt.
type ReceiptFinding struct {
	Code        string        `json:"code"`
	Result      ReceiptResult `json:"result"`
	AmountCents int           `json:"amountCents,omitempty"`
	BondNumber  string        `json:"bondNumber,omitempty"`
	BodyState   State         `json:"bodyState,omitempty"`
}

// ReceiptCheck is an uploaded receipt, the terms that it is checked against, and the result.
type ReceiptCheck struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	ListingID  *uuid.UUID
	FileKey    uuid.UUID
	State      State
	Suburb     string
	RentWeekly int
	BondAmount int
	MaxWeeks   int
	Result     ReceiptResult
	Findings   []ReceiptFinding `gorm:"serializer:json"`
	CreatedAt  time.Time
}

// GetMaxBondAmount returns the bond cap that applied when the check was made.
func (c ReceiptCheck) GetMaxBondAmount() int {
	return BondRule{MaxWeeks: c.MaxWeeks}.GetMaxBondAmount(c.RentWeekly)
}
