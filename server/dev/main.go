// Command dev runs the server and the worker with stand-ins for Redis, S3, SMTP and outside systems.
// It needs only PostgreSQL, and runs in the server directory.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/alicebob/miniredis/v2"

	"zapas/dev/demo"
	"zapas/dev/mailsink"
	"zapas/dev/simulator/signing"
	"zapas/internal/application"
	"zapas/internal/config"
	"zapas/internal/edi"
)

var (
	resetFlag = flag.Bool("reset", false, "delete the database and its files first")
	seedFlag  = flag.Bool("seed", true, "fill the facilities of dev/accounts.json with demo data")
	quietFlag = flag.Bool("quiet", false, "log only warnings and errors")
)

func main() {
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop)
	if err := runDevServer(ctx); err != nil && !errors.Is(err, context.Canceled) {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func runDevServer(ctx context.Context) error {
	logOptions := &slog.HandlerOptions{}
	if *quietFlag {
		logOptions.Level = slog.LevelWarn
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, logOptions))
	// The test logins are public, so the local network is opt-in: HOST=0.0.0.0.
	listener, err := net.Listen("tcp", net.JoinHostPort(cmp.Or(os.Getenv("HOST"), "127.0.0.1"), cmp.Or(os.Getenv("PORT"), "8080")))
	if err != nil {
		return fmt.Errorf("%w; set PORT to a free port", err)
	}

	settings := config.Config{
		MailFrom:       "zapas@example.com",
		SessionSecret:  "session secret for development only",
		EncryptionKey:  "encryption key for development only",
		AllowedOrigins: append(strings.Split(os.Getenv("ALLOWED_ORIGINS"), ","), "http://127.0.0.1:*"),
	}
	settings.DatabaseURL = cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///zapas_dev")
	dataDirectory, err := prepareDatabase(ctx, settings.DatabaseURL, *resetFlag)
	if err != nil {
		return err
	}

	// The stand-ins outlive the graceful shutdown of the application.
	lifetime, stopStandIns := context.WithCancel(context.WithoutCancel(ctx))
	defer stopStandIns()
	environment := demo.Environment{Lifetime: lifetime}
	redis, err := miniredis.Run()
	if err != nil {
		return fmt.Errorf("start miniredis: %w", err)
	}
	go advanceRedisClock(lifetime, redis)
	settings.RedisURL = "redis://" + redis.Addr()
	if settings.Storage, err = startStorage(environment, dataDirectory); err != nil {
		return err
	}
	mailbox := &mailsink.Sink{Logger: logger}
	if settings.SMTPURL, err = mailbox.Start(lifetime); err != nil {
		return err
	}

	if environment.Dependencies, err = application.Open(ctx, settings, logger); err != nil {
		return err
	}
	defer environment.Close()
	environment.EDI = edi.NewService(environment.Pool, environment.Attachments, environment.Connections, signing.Signer{})
	accounts, err := seedAccounts(ctx, environment, *seedFlag)
	if err != nil {
		return fmt.Errorf("%w; the -reset flag starts from an empty database", err)
	}

	dependencies := environment.Dependencies
	dependencies.Listener, dependencies.RunsWorker = listener, true
	dependencies.Middleware = func(next http.Handler) http.Handler {
		mux := http.NewServeMux()
		mux.Handle("/", next)
		mux.Handle("POST /v1/devices", reissueAccessCodes(environment, accounts, next))
		mux.Handle("POST /dev/facilities", handleCreateFacility(environment))
		mux.Handle("GET /dev/mail", mailbox)
		mux.HandleFunc("GET /dev/waybill.jpg", handleWaybillPhoto)
		mux.HandleFunc("GET /dev/receipts.pdf", handleReceiptsPDF)
		return allowLocalOrigins(mux)
	}
	fmt.Printf("API: http://%s/v1 (test logins are in dev/accounts.json)\n", listener.Addr())
	return application.Run(ctx, dependencies)
}
