package testserver

import (
	"maps"

	"github.com/google/uuid"

	"verandah/server/api"
	"verandah/server/internal/model"
)

// PostReport reports a target as a scam.
func (c *Client) PostReport(targetType model.ReportTargetType, targetID uuid.UUID) *Response {
	return c.Post("/reports", Object{"id": uuid.New(), "targetType": targetType, "targetId": targetID, "reason": model.ReportScam})
}

// CreateReport calls PostReport and returns the report.
func (c *Client) CreateReport(targetType model.ReportTargetType, targetID uuid.UUID) api.Report {
	return Decode[api.Report](c.PostReport(targetType, targetID))
}

// ListQueue follows every cursor of the moderation queue for a query string, which may be empty.
func (c *Client) ListQueue(query string) []api.ModerationItem {
	var items []api.ModerationItem
	for cursorParameter := ""; ; {
		page := Decode[api.ModerationItemPage](c.Get("/moderation/queue?" + query + cursorParameter))
		items = append(items, page.Items...)
		if page.NextCursor == nil {
			return items
		}
		cursorParameter = "&cursor=" + *page.NextCursor
	}
}

// GetQueueItemPath returns the path of an item's evidence and decision.
func GetQueueItemPath(item api.ModerationItem) string {
	return "/moderation/queue/" + string(item.Kind) + "/" + item.ID.String()
}

// GetOldestEvidence returns the evidence of the first item in the queue.
func (c *Client) GetOldestEvidence() api.ModerationEvidence {
	return Decode[api.ModerationEvidence](c.Get(GetQueueItemPath(c.ListQueue("")[0])))
}

// PostDecision decides the item and reports in evidence. overrides replace fields of the request.
func (c *Client) PostDecision(evidence api.ModerationEvidence, action model.ModerationAction, reason model.ModerationReason, overrides ...Object) *Response {
	reportIDs := []uuid.UUID{}
	for _, report := range evidence.Reports {
		reportIDs = append(reportIDs, report.ID)
	}
	body := Object{"id": uuid.New(), "action": action, "reason": reason, "reportIds": reportIDs}
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return c.Post(GetQueueItemPath(evidence.Item), body)
}

// DecideOldestItem decides the first item in the queue.
func (c *Client) DecideOldestItem(action model.ModerationAction, reason model.ModerationReason, overrides ...Object) {
	c.PostDecision(c.GetOldestEvidence(), action, reason, overrides...).RequireSuccess()
}

// ListAuditTrail returns the first page of decisions.
func (c *Client) ListAuditTrail() []api.ModerationDecision {
	return Decode[api.ModerationDecisionPage](c.Get("/moderation/decisions")).Items
}
