package seed

import (
	"bytes"
	"context"
	_ "embed"

	"github.com/google/uuid"

	"verandah/server/internal/bond"
	"verandah/server/internal/media"
	"verandah/server/internal/model"
)

var (
	//go:embed receipts/nsw_bond_1300.pdf
	excessiveReceipt []byte
	//go:embed receipts/nsw_bond_1200.pdf
	matchingReceipt []byte
)

func (s *seeder) seedReceiptChecks(ctx context.Context) error {
	userID := s.users["Linh Tran"].ID
	for _, content := range [][]byte{excessiveReceipt, matchingReceipt} {
		file, err := s.app.Media.Store(ctx, media.Upload{
			ID: uuid.New(), OwnerID: userID, Purpose: model.MediaReceipt, Content: bytes.NewReader(content),
		})
		if err != nil {
			return err
		}
		_, err = s.app.Bond.CreateCheck(ctx, userID, bond.CheckRequest{
			ID: uuid.New(), FileKey: file.ID, State: model.StateNSW, RentWeekly: 300, BondAmount: 1200,
		})
		if err != nil {
			return err
		}
	}
	return nil
}
