package receipt

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func assertBondCents(t *testing.T, expected int, textsByName map[string]string) {
	t.Helper()
	for name, text := range textsByName {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, parseText(text, nswExpectation).bondCents)
		})
	}
}

func TestAmountFormatsAreEquivalent(t *testing.T) {
	textsByName := map[string]string{}
	for _, amount := range []string{
		"$1,200.00", "$1200", "1200", "1,200", "1.200", "$1 200", "1 200.00", "AUD 1200", "AUD$1,200", "A$1200", "1,200 AUD",
		"1.200,00", "$ 1,200", "$1, 200.00", "$1 ,200.00", "$1,2OO.OO", "$l,200", "S1,200.00", "§1,200", "＄１２００", "$1\u00a0200", "$1200.-", "1200$",
		"twelve hundred dollars", "One thousand, two hundred dollars only", "one thousand two hundred dollars ($1,200)",
	} {
		textsByName[amount] = "Bond amount: " + amount
	}
	assertBondCents(t, 1200_00, textsByName)
}

func TestCentsAreKept(t *testing.T) {
	assert.Equal(t, 1303_57, parseText("Bond $1,303.57", nswExpectation).bondCents)
}

func TestBondIsFoundInProse(t *testing.T) {
	assertBondCents(t, 1200_00, map[string]string{
		"label after the amount":      "Received $600 rent and $1200 bond from Mei",
		"labels without punctuation":  "Bond $1200 rent $1600",
		"trailing labels in a row":    "$1600 rent $1200 bond",
		"purpose clause":              "I received $1,200 in cash being the rental bond, and $1,500 for rent.",
		"wrapped before the amount":   "Rent is $1,300 a month. We confirm that we hold your bond of\n$1,200 for the room.",
		"wrapped after the amount":    "Today I received from Ana Lima the sum of $1,200\nas bond. She also paid $1,500 rent in advance.",
		"rent between label and sum":  "The bond for the room, rented at $300 per week, is $1,200.",
		"size in weeks of rent":       "A bond equal to four weeks' rent, $1,200, was paid.",
		"weeks before the label":      "4 weeks bond $1200 + 2 weeks rent $600 = $1800",
		"payer before the purpose":    "Got $1200 cash from Ana for bond and $600 for 2 wks rent. Total $1800",
		"bond called security":        "That's $600 for the first fortnight and $1,200 as security.",
		"rate only":                   "Bond: 4 weeks @ $300\nRent in advance: 2 weeks @ $300\nTotal: $1,800",
		"rate and product":            "Bond (4 x $300.00) = $1,200.00",
		"rate before the multiplier":  "Bond $300 x 4",
		"legal maximum in the footer": "Bond: $1,200\nThe maximum bond for this rent is $1,400.",
		"penalty in the footer":       "Bond: $1,200\nFailing to lodge a bond carries a fine of $5,500.",
		"threshold in the footer":     "Bond: $1,200\nA higher bond applies only if the weekly rent is above $1,500.",
		"year after the label":        "Bond paid 4 January 2027\nAmount $1,200",
		"year in a bank reference":    "Payment sent\n$1,200.00\nReference   Bond 2027",
		"total, then its parts":       "I got $1,800 from Li, made up of $1,200 bond and $600 rent.",
		"total including the bond":    "Paid $1,800 including a bond of $1,200.",
		"remainder of a payment":      "Thanks for $1,800. $600 covers a fortnight and the remaining $1,200 is your bond.",
		"breakdown in parentheses":    "Total due: $1,800 (bond $1,200, rent $600)",
		"weeks in words and figures":  "Bond of four (4) weeks' rent totalling $1,200.00",
		"person named Bond":           "Bond: $1,200\nRent paid to J Bond   $1,500",
		"instalments and their total": "Bond instalment 1   $600\nBond instalment 2   $600\nTotal bond   $1,200",
		"instalments only":            "Bond instalment 1   $700\nBond instalment 2   $500",
	})
}

func TestBondIsFoundInTables(t *testing.T) {
	assertBondCents(t, 1200_00, map[string]string{
		"itemised receipt":      "Rent in advance (2 weeks)   $600.00\nBond (4 weeks rent)   $1,200.00\nTotal received   $1,800.00",
		"wrapped colons":        "Bond amount\n: $ 1200.00\nRent\n: $ 300.00",
		"held in trust":         "Held in trust   $1,200.00\nRent   $300.00",
		"dot leaders":           "RENT.......1600.00\nBOND.......1200.00\nTOTAL......2800.00",
		"headings above values": "Rent       Bond        Total\n$600.00    $1,200.00   $1,800.00",
		"stacked fields":        "Weekly rent\n$300\nBond\n$1,200\nTotal paid\n$1,800",
		"captions below values": "$1,200\nBond held\n$300\nWeekly rent",
		"labels after values":   "$1,500.00   Rent in advance\n$1,200.00   Bond\n$2,700.00   Total",
		"running balance":       "Details    Credit     Balance\nRent       600.00     600.00\nBond       1,200.00   1,800.00",
		"quantity and rate":     "Item    Qty   Unit price   Amount\nBond    4     300.00       1,200.00\nRent    2     300.00       600.00",
		"period column":         "Item    Period      Amount\nRent    2 weeks     $600\nBond    4 weeks     $1,200\nTotal               $1,800",
		"bank statement":        "05 Jan   Transfer BOND   -$1,200.00   $3,714.80",
		"section headings":      "Rental bond\nAmount   $1,200\nRent in advance\nAmount   $600\nTotal   $1,800",
		"pet bond":              "Security bond   $1,200\nPet bond   $260\nTotal held   $1,460",
		"contributors":          "Bond number 690021457\nContributor   Share\nAna           $600\nWei           $600\nTotal         $1,200",
		"part payment":          "Bond required   $1,600\nAmount received   $1,200\nOutstanding   $400",
		"bank transfer":         "Payment sent\n$1,200.00\nDescription   Bond room 3\nAvailable balance   $5,310.20",
		"transfer with a fee":   "Amount   $1,200.00\nFee   $2.50\nTotal   $1,202.50\nReference   Rental bond",
		"receipt book":          "The sum of: $1,200\nBeing for: bond (4 weeks rent)",
		"separate dollar sign":  "Bond      $      1200\nRent      $      1500",
		"wrapped description":   "Rental bond for Room 2,\n14 Quill Street            $1,200.00\nRent in advance              $600.00\nTotal                      $1,800.00",
	})
}

func TestOtherAmountsAreNotTheBond(t *testing.T) {
	assertBondCents(t, 0, map[string]string{
		"weekly rent only":      "Bond number: 18011563\nWeekly rent: $1,200.00",
		"bond and rent as one":  "Bond and rent in advance   $1,200",
		"transfer of both":      "Amount   $1,200.00\nMessage   Bond + 2 wks rent",
		"total including bond":  "Total (including bond)   $1,200\nRent in advance   $600",
		"rent receipt":          "Amount   $1,200\nFor   Rent\nBond number 1234567",
		"rent equal to a total": "Rent   $1,200\nTotal   $1,200\nBond number 1234567",
		"shop receipt":          "Laptop   $1,200.00\nTotal   $1,200.00",
		"street number":         "Bond\n1200 Pennyroot Grove, Claymere VIC 3999",
		"phone number":          "Bond enquiries: 1300 137 164",
		"postcode":              "Your bond is for Kensington NSW 2033",
		"holding deposit":       "Holding deposit $1,200",
		"worked example":        "If the rent is $300 a week, the bond can be $1,200.",
		"highest lawful bond":   "The most a landlord can ask as bond is $1,200.",
		"refund":                "Bond refund: $1,200",
	})
}
