package inspection

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
)

// AcceptInspection books the slot for one request and declines the slot's others.
func (s *Service) AcceptInspection(ctx context.Context, hostID, inspectionID uuid.UUID) (*Detail, error) {
	return s.changeInspection(ctx, hostID, inspectionID, func(tx *gorm.DB, detail *Detail) error {
		if err := requireParty(hostID, detail.HostID, "host"); err != nil {
			return err
		}
		if err := s.updateStatus(tx, detail, model.InspectionAccepted, ""); err != nil {
			return err
		}
		if err := s.notifyParties(tx, detail, "inspection_accepted", detail.SeekerID); err != nil {
			return err
		}

		otherRequests, err := findDetails(tx, selectDetails(tx).Where("slots.id = ? AND inspections.status = 'requested'", detail.SlotID))
		if err != nil {
			return err
		}
		for _, otherRequest := range otherRequests {
			if err := s.declineRequest(tx, &otherRequest, model.InspectionSlotTaken); err != nil {
				return err
			}
		}
		return nil
	})
}

// DeclineInspection declines a request.
func (s *Service) DeclineInspection(ctx context.Context, hostID, inspectionID uuid.UUID) (*Detail, error) {
	return s.changeInspection(ctx, hostID, inspectionID, func(tx *gorm.DB, detail *Detail) error {
		if err := requireParty(hostID, detail.HostID, "host"); err != nil {
			return err
		}
		return s.declineRequest(tx, detail, model.InspectionByHost)
	})
}

// ConfirmInspection confirms an accepted inspection, which reveals the address to seekerID.
func (s *Service) ConfirmInspection(ctx context.Context, seekerID, inspectionID uuid.UUID) (*Detail, error) {
	return s.changeInspection(ctx, seekerID, inspectionID, func(tx *gorm.DB, detail *Detail) error {
		if err := requireParty(seekerID, detail.SeekerID, "seeker"); err != nil {
			return err
		}
		if err := s.updateStatus(tx, detail, model.InspectionConfirmed, ""); err != nil {
			return err
		}
		return s.notifyParties(tx, detail, "inspection_confirmed", detail.HostID)
	})
}

// CancelInspection cancels an active inspection for either party, which revokes access to the address.
func (s *Service) CancelInspection(ctx context.Context, userID, inspectionID uuid.UUID) (*Detail, error) {
	return s.changeInspection(ctx, userID, inspectionID, func(tx *gorm.DB, detail *Detail) error {
		reason := model.InspectionBySeeker
		if userID == detail.HostID {
			reason = model.InspectionByHost
		}
		if err := s.updateStatus(tx, detail, model.InspectionCancelled, reason); err != nil {
			return err
		}
		return s.notifyParties(tx, detail, "inspection_cancelled", detail.getOtherPartyID(userID))
	})
}

func (s *Service) declineRequest(tx *gorm.DB, detail *Detail, reason model.InspectionReason) error {
	if err := s.updateStatus(tx, detail, model.InspectionDeclined, reason); err != nil {
		return err
	}
	return s.notifyParties(tx, detail, "inspection_declined", detail.SeekerID)
}

// changeInspection applies change to one of userID's inspections whose slot has not started, and returns the result.
func (s *Service) changeInspection(ctx context.Context, userID, inspectionID uuid.UUID, change func(*gorm.DB, *Detail) error) (*Detail, error) {
	var detail *Detail
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := lockListings(tx, gorm.Expr("id = (SELECT listing_id FROM inspections WHERE id = ?)", inspectionID)); err != nil {
			return err
		}
		if detail, err = getDetail(tx, userID, inspectionID); err != nil {
			return err
		}
		if !detail.StartsAt.After(s.Clock.Now()) {
			return newStartedError(detail.SlotID)
		}
		if err := change(tx, detail); err != nil {
			return err
		}
		detail, err = getDetail(tx, userID, inspectionID)
		return err
	})
	return detail, err
}

func requireParty(callerID, expectedID uuid.UUID, partyName string) error {
	if callerID != expectedID {
		return apperror.Forbidden.Errorf("the caller is not the inspection's %s", partyName)
	}
	return nil
}

func newStartedError(slotID uuid.UUID) error {
	return apperror.InspectionStarted.Errorf("slotId %s has started", slotID)
}
