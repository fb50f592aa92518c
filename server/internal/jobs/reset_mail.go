package jobs

import (
	"context"
	"time"

	"github.com/google/uuid"

	"zapas/internal/account"
)

// SendResetMail answers one request for a password code.
var SendResetMail = registerKind(Kind{
	name:         "send_reset_mail",
	queue:        queueInteractive,
	timeout:      time.Minute,
	pendingQuery: account.PendingResetRequestsQuery,
	run: func(ctx context.Context, resources Resources, id uuid.UUID) error {
		return resources.Accounts.SendResetMail(ctx, resources.Mail, id)
	},
})
