package model

// BondRule holds one state's bond rules.
type BondRule struct {
	State         State `gorm:"primaryKey"`
	MaxWeeks      int
	LodgeBody     string
	LodgeDays     int
	LodgeDaysUnit string
}

// GetMaxBondAmount returns the bond cap for rentWeekly.
func (r BondRule) GetMaxBondAmount(rentWeekly int) int {
	return rentWeekly * r.MaxWeeks
}
