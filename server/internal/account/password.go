package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"sync"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"zapas/internal/problem"
)

const (
	minPasswordLength = 8
	maxPasswordBytes  = 72 // bcrypt's input limit
)

// Errors of HashPassword.
var (
	ErrPasswordTooShort = problem.Invalid("password_too_short", "the password is too short").With("limit", minPasswordLength)
	ErrPasswordTooLong  = problem.Invalid("password_too_long", "the password has too many bytes").With("limit", maxPasswordBytes)
)

// HashPassword checks the length of a new password and returns its bcrypt hash.
func HashPassword(password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", ErrPasswordTooShort
	}
	if len(password) > maxPasswordBytes {
		return "", ErrPasswordTooLong
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

var getUnmatchableHash = sync.OnceValues(func() (string, error) { return HashPassword(rand.Text()) })

// checkPassword returns ErrInvalidCredentials unless password matches hash. An empty hash takes as
// long as a wrong password, so that timing does not reveal which emails exist.
func (s *Service) checkPassword(ctx context.Context, hash, password string) (err error) {
	if hash == "" {
		if hash, err = getUnmatchableHash(); err != nil {
			return err
		}
	}
	if err := s.passwordChecks.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for password check: %w", err)
	}
	defer s.passwordChecks.Release(1)
	if bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) != nil {
		return ErrInvalidCredentials
	}
	return nil
}
