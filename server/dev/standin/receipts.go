package standin

import (
	"context"
	"regexp"
	"time"

	"chalkline.app/server/internal/club"
	"chalkline.app/server/internal/subscription"
)

var receiptPattern = regexp.MustCompile(`^fake:([\w.-]{1,100}):(active|canceled|expired):(.+)$`)

// ReceiptVerifier accepts receipts of the form fake:<purchase id>:<status>:<RFC 3339 expiry>.
type ReceiptVerifier struct{}

// VerifyReceipt implements subscription.ReceiptVerifier.
func (ReceiptVerifier) VerifyReceipt(_ context.Context, receipt string) (subscription.Purchase, error) {
	match := receiptPattern.FindStringSubmatch(receipt)
	if match == nil {
		return subscription.Purchase{}, subscription.ErrInvalidReceipt
	}
	expiresAt, err := time.Parse(time.RFC3339, match[3])
	if err != nil {
		return subscription.Purchase{}, subscription.ErrInvalidReceipt
	}
	return subscription.Purchase{ID: match[1], Status: club.SubscriptionStatus(match[2]), ExpiresAt: expiresAt}, nil
}
