package httpretry

import (
	"context"
	"maps"
	"net/http"
	"sync"
	"time"
)

// renewalMargin keeps a token from expiring between the check and the request.
const renewalMargin = time.Minute

// Token is a bearer token with its lifetime. Value must not be empty.
type Token struct {
	Value    string
	Lifetime time.Duration
}

// Session sends requests with one shared bearer token. It is safe for concurrent use.
type Session struct {
	sender     *Sender
	fetchToken func(context.Context) (Token, error)

	mutex     sync.Mutex
	token     string
	expiresAt time.Time
}

// NewSession returns a Session that calls fetchToken, one call at a time, whenever it needs a token.
func NewSession(sender *Sender, fetchToken func(context.Context) (Token, error)) *Session {
	return &Session{sender: sender, fetchToken: fetchToken}
}

// Send is Sender.Send with authorization. After a 401 it renews the token and repeats request once.
func (s *Session) Send(ctx context.Context, request Request) (Response, error) {
	header := http.Header{}
	maps.Copy(header, request.Header)
	request.Header = header

	refusedToken := ""
	for {
		token, err := s.getToken(ctx, refusedToken)
		if err != nil {
			return Response{}, err
		}
		header.Set("Authorization", "Bearer "+token)
		response, err := s.sender.Send(ctx, request)
		if err != nil || response.StatusCode != http.StatusUnauthorized || refusedToken != "" {
			return response, err
		}
		refusedToken = token
	}
}

func (s *Session) getToken(ctx context.Context, refusedToken string) (string, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.token != refusedToken && time.Now().Before(s.expiresAt) {
		return s.token, nil
	}
	token, err := s.fetchToken(ctx)
	if err != nil {
		return "", err
	}
	s.token, s.expiresAt = token.Value, time.Now().Add(token.Lifetime-renewalMargin)
	return s.token, nil
}
