// Package application wires the server. Each entry point calls Open with its own settings, then Run.
package application

import (
	"context"
	"log/slog"
	"net"
	"net/http"

	"zapas/internal/account"
	"zapas/internal/attachment"
	"zapas/internal/config"
	"zapas/internal/connection"
	"zapas/internal/connector/signer"
	"zapas/internal/database"
	"zapas/internal/edi"
	"zapas/internal/httpapi"
	"zapas/internal/jobs"
	"zapas/internal/live"
	"zapas/internal/mailer"
	"zapas/internal/storage"
)

// Dependencies holds the services that Open creates and the parts that the entry point chooses.
type Dependencies struct {
	httpapi.Dependencies

	// Listener is nil in a process that serves no HTTP.
	Listener net.Listener
	// MetricsListener is nil in a process that serves no metrics.
	MetricsListener net.Listener
	// Middleware wraps the whole handler. It may be nil.
	Middleware func(http.Handler) http.Handler
	RunsWorker bool
}

// Open connects to PostgreSQL and creates the services. Redis and S3 are contacted on first use.
func Open(ctx context.Context, settings config.Config, logger *slog.Logger) (Dependencies, error) {
	mail, err := mailer.NewSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return Dependencies{}, err
	}
	pool, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return Dependencies{}, err
	}
	connections, err := connection.NewService(pool, string(settings.EncryptionKey), settings.AllowedOrigins)
	if err != nil {
		pool.Close()
		return Dependencies{}, err
	}
	queue, err := jobs.NewQueue(settings.RedisURL, logger)
	if err != nil {
		pool.Close()
		return Dependencies{}, err
	}
	attachments := attachment.NewService(pool, storage.NewBucket(settings.Storage))
	return Dependencies{Dependencies: httpapi.Dependencies{
		Pool:        pool,
		Accounts:    account.NewService(pool, string(settings.SessionSecret)),
		Attachments: attachments,
		Connections: connections,
		EDI:         edi.NewService(pool, attachments, connections, signer.Program{Path: settings.SignerProgram}),
		Mail:        mail,
		Jobs:        queue,
		Hub:         live.NewHub(pool, logger),
		Logger:      logger,
	}}, nil
}

// GetJobResources returns the services that jobs use.
func (d Dependencies) GetJobResources() jobs.Resources {
	return jobs.Resources{
		Pool: d.Pool, Accounts: d.Accounts, Mail: d.Mail, Attachments: d.Attachments, Connections: d.Connections, EDI: d.EDI, Queue: d.Jobs,
	}
}

// Close releases what Open created.
func (d Dependencies) Close() {
	if err := d.Jobs.Close(); err != nil {
		d.Logger.Warn("cannot close the job queue", "error", err)
	}
	d.Pool.Close()
}
