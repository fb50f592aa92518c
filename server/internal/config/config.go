// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"

	"github.com/caarlos0/env/v11"

	"zapas/internal/connection"
	"zapas/internal/storage"
)

const minSecretLength = 32

// Database is all that the migrate command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Accounts is all that the commands on facilities and employees need.
type Accounts struct {
	Database
	SessionSecret Secret `env:"SESSION_SECRET,notEmpty"`
}

// Config is the settings of the server and the worker. No secret has a default.
type Config struct {
	Database
	RedisURL string         `env:"REDIS_URL,notEmpty"`
	Storage  storage.Config `envPrefix:"S3_"`
	// SMTPURL is empty if the server sends no mail.
	SMTPURL  string `env:"SMTP_URL"`
	MailFrom string `env:"MAIL_FROM"`

	// SessionSecret signs tokens and hashes codes.
	SessionSecret Secret `env:"SESSION_SECRET,notEmpty"`
	// EncryptionKey encrypts the secrets of connections.
	EncryptionKey Secret `env:"ENCRYPTION_KEY,notEmpty"`
	// AllowedOrigins lists the outside systems that connections may call. See connection.Allowlist.
	AllowedOrigins []string `env:"ALLOWED_ORIGINS"`
	// SignerProgram is the path of the signing program, or empty if the server signs nothing. See signer.Program.
	SignerProgram string `env:"SIGNER_PROGRAM"`
	// HasLowWorkerPriority makes a worker give the CPU to every other program on its host.
	HasLowWorkerPriority bool `env:"WORKER_LOW_PRIORITY" envDefault:"true"`

	Host string `env:"HOST" envDefault:"127.0.0.1"`
	Port string `env:"PORT" envDefault:"8080"`
	// MetricsAddress is host:port, or empty if the process serves no metrics.
	MetricsAddress string     `env:"METRICS_ADDRESS"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Secret is a key that is too long to guess.
type Secret string

// UnmarshalText refuses a short secret.
func (s *Secret) UnmarshalText(text []byte) error {
	if len(text) < minSecretLength {
		return fmt.Errorf("the secret has %d characters and needs at least %d", len(text), minSecretLength)
	}
	*s = Secret(text)
	return nil
}

// Load reads Config or one of its parts. Its error names every setting that is missing or invalid.
func Load[Settings Config | Accounts | Database]() (Settings, error) {
	return env.ParseAs[Settings]()
}

// CheckAddresses refuses the addresses that would otherwise fail only at their first use.
func (c Config) CheckAddresses() error {
	var endpointError error
	endpoint, err := url.Parse(c.Storage.Endpoint)
	if err != nil || endpoint.Host == "" || (endpoint.Scheme != "https" && endpoint.Scheme != "http") {
		endpointError = errors.New("S3_ENDPOINT must have the form https://host[:port]")
	}
	return errors.Join(endpointError, connection.Allowlist(c.AllowedOrigins).Validate())
}
