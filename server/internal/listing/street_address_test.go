package listing

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

const ownAddressLine = "Unit 3, 14 Wattlebird Lane"

func TestStreetAddressIsFound(t *testing.T) {
	for _, text := range []string{
		"On Wattlebird Lane, near the park",
		"WATTLEBIRD LN",
		"地址是 wattlebird lane",
		"Come to 27 Banksia Rd",
		"3/14a Old South Head Road, Bondi",
		"１２ King St",
	} {
		assert.True(t, containsStreetAddress(text, ownAddressLine), text)
	}
}

func TestOrdinaryListingTextHasNoStreetAddress(t *testing.T) {
	for _, text := range []string{
		"5 minutes from King Street",
		"10 min drive to the beach",
		"A 3 bedroom terrace with 2 friendly students close to campus",
		"Tram 96 Nicholson Street stops outside",
		"$320 Kingsford room. Street parking",
		"Built in 2019 near Anzac Parade",
		"2 stops from St Lucia",
		"Wattlebirds visit the garden",
	} {
		assert.False(t, containsStreetAddress(text, ownAddressLine), text)
	}
}
