package notification

import (
	"fmt"
	"path"
	"strconv"
	"strings"
	"time"
	// The host may have no time zone database.
	_ "time/tzdata"
)

// formatTime shows an instant in zoneName. The zone is always labelled, since the server
// does not know the zone of the recipient's device.
func (c catalog) formatTime(instant time.Time, zoneName, language string) (string, error) {
	location, err := time.LoadLocation(zoneName)
	if err != nil || zoneName == "" {
		return "", fmt.Errorf("parameter %q is %q, expected an IANA time zone", TimeZoneParameter, zoneName)
	}
	local := instant.In(location)
	calendar := c.Terms["calendar"]

	city := strings.ReplaceAll(path.Base(zoneName), "_", " ")
	if term, ok := c.Terms["city"][city]; ok {
		city = term.get(language)
	}
	return strings.NewReplacer(
		"{weekday}", strings.Split(calendar["weekdays"].get(language), ",")[local.Weekday()],
		"{day}", strconv.Itoa(local.Day()),
		"{month}", strings.Split(calendar["months"].get(language), ",")[local.Month()-1],
		"{clock}", local.Format(calendar["clockLayout"].get(language)),
		"{city}", city,
	).Replace(calendar["dateTime"].get(language)), nil
}
