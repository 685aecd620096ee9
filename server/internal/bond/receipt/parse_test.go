package receipt

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"verandah/server/internal/model"
)

var nswExpectation = Expectation{State: model.StateNSW, LodgeBody: "NSW Fair Trading", BondAmount: 1200, MaxBondAmount: 1200}

func TestBondNumberIsFoundByItsLabel(t *testing.T) {
	for text, expected := range map[string]string{
		"Rental bond number    S482913-6":                                   "S482913-6",
		"Bond No: $228471-9":                                                "S228471-9",
		"Bond reference number: 48213/27":                                   "48213/27",
		"RTA bond ref. 712 448 905)":                                        "712 448 905",
		"Your bond (number S123456-7) is lodged":                            "S123456-7",
		"Bond details\nNumber    1234567":                                   "1234567",
		"Bond details\nAmount   $1,400\nNumber   18830219":                  "18830219",
		"Bond number   Amount\n              (AUD)\n19022184      1,160.00": "19022184",
		"It is with the Bond Authority. Their reference is 18402217.":       "18402217",
		"Lodged against bond record 80214/27.":                              "80214/27",
		"Bond #17350482":                                                    "17350482",
		"Bond ID - RB-2027-00412":                                           "RB-2027-00412",
		"Lodgement no. 6619024":                                             "6619024",
		"Bond nurnber 6619024":                                              "6619024",
		"Bond 604718253 has been lodged.":                                   "604718253",
		"The bond number for this tenancy is 5830217.":                      "5830217",
		"The reference for your bond is 5830217.":                           "5830217",
		"The bond has been allocated the number L904417-2.":                 "L904417-2",
		"It was lodged with the RTA under reference 640917253":              "640917253",
		"We have your payment and your bond\nnumber is 19004571.":           "19004571",
		"Receipt no   Bond no    Date\n7730021      19220458   05/01/2027":  "19220458",
		"Bond number\n19220458\nReceipt number\n7730021":                    "19220458",
		"19220458\nBond number":                                             "19220458",
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, expected, parseText(text, nswExpectation).bondNumber)
		})
	}
}

func TestOtherIdentifiersAreNotBondNumbers(t *testing.T) {
	for _, text := range []string{
		"Bond receipt number 7730021",
		"Agent RTA ID 8810293",
		"Bond details\nAmount   $1,400\nAccount details\nNumber   18830219",
		"Description   Bond\nReference   88120934",
		"Bond number: to be advised\nBond enquiries: 0491 570 157",
		"Bond number: pending\n7730021",
		"Bond number   Pending\nAccount   83019476",
		"Bond number:\nAccount number: 83019476",
		"Receipt number\n7730021\nBond number\nNot issued",
		"Bond number   05/01/2027",
		"Bond number   $1200.00",
		"Bond number   0000000",
		"For your bond number call 1300 366 311",
		"Please keep this and quote your bond number\n1300 366 311",
		"The money is held in our trust account with reference 5530921",
		"Paid for bond no 12345.00",
	} {
		t.Run(text, func(t *testing.T) {
			assert.Empty(t, parseText(text, nswExpectation).bondNumber)
		})
	}
}

func TestBodyIdentifiesItsState(t *testing.T) {
	for text, expected := range map[string]model.State{
		"Rental Bonds Online":                                         model.StateNSW,
		"Residential Bonds Online":                                    model.StateSA,
		"BondsOnline":                                                 model.StateWA,
		"Residential Tenancies Bond Authority":                        model.StateVIC,
		"Residential Tenancies Authority":                             model.StateQLD,
		"Residentia1 Tenancles Authorlty":                             model.StateQLD,
		"Consumer & Business Services":                                model.StateSA,
		"LODGED WITH RTBA":                                            model.StateVIC,
		"noreply@rta.qld.gov.au":                                      model.StateQLD,
		"Consumer and        GPO Box 1\nBusiness Services   Adelaide": model.StateSA,
		"Moving? Ask the RTA.\nNSW Fair Trading":                      model.StateNSW,
		"Residential Tenancies Act 1997 (RTA)":                        "",
		"Issued under the Fair Trading Act":                           "",
		"CBS Realty":                                                  "",
		"View your bonds online":                                      "",
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, expected, parseText(text, nswExpectation).bodyState)
		})
	}
}

func TestBodyRenamedByModeratorIsRecognized(t *testing.T) {
	expectation := Expectation{State: model.StateNSW, LodgeBody: "Rental Commission"}

	assert.Equal(t, model.StateNSW, parseText("Held by the Rental Commission", expectation).bodyState)
}

func TestStatementThatBondIsNotLodgedIsDetected(t *testing.T) {
	for _, text := range []string{"Your bond has not yet been lodged.", "The bond hasn't been lodged", "Status   Pending", "Awaiting lodgement"} {
		assert.True(t, parseText(text, nswExpectation).deniesLodging, text)
	}
}

func TestAdviceAboutUnlodgedBondsIsIgnored(t *testing.T) {
	assert.False(t, parseText("Call us if your bond has not been lodged.", nswExpectation).deniesLodging)
}

func FuzzParseText(f *testing.F) {
	f.Add("NSW Fair Trading\nBond number   S482913-6\nBond amount   $1,200.00")
	f.Add("Rent    Bond    Total\n$600    twelve hundred    $1,800\nBond: 4 weeks @ $300 per week")
	f.Add("I received $1,200 being the\nbond, lodged under reference\n12345/27. $600 rent")
	f.Fuzz(func(t *testing.T, text string) {
		actual := parseText(text, nswExpectation)

		assert.GreaterOrEqual(t, actual.bondCents, 0)
		assert.NotContains(t, actual.bondNumber, "\x00")
		assert.Equal(t, actual, parseText(strings.ReplaceAll(text, "\t", "  ")+"\n\n", nswExpectation))
	})
}
