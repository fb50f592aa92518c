package jobs

import (
	"context"
	"time"

	"github.com/google/uuid"

	"zapas/internal/assistant"
)

// AnswerAttachments reads the files of a message to the assistant and completes its answer.
var AnswerAttachments = registerKind(Kind{
	name:         "answer_attachments",
	queue:        queueAssistant,
	timeout:      10 * time.Minute,
	pendingQuery: assistant.PendingAnswersQuery,
	run: func(ctx context.Context, resources Resources, id uuid.UUID) error {
		return assistant.NewService(resources.Pool, resources.Attachments).AnswerAttachments(ctx, id)
	},
})
