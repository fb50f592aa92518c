// Package httpretry sends idempotent HTTP requests to outside systems and repeats them after transient failures.
package httpretry

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"strconv"
	"time"

	"golang.org/x/time/rate"
)

const (
	maxAttemptCount  = 4
	initialBackoff   = 100 * time.Millisecond
	maxRetryAfter    = 10 * time.Second
	maxResponseBytes = 32 << 20
)

// ErrUnavailable means that no attempt got a final response. The request may or may not have taken effect.
var ErrUnavailable = errors.New("service is unavailable")

// ErrResponseTooLarge is final, because another attempt would get the same response.
var ErrResponseTooLarge = fmt.Errorf("response exceeds %d bytes", maxResponseBytes)

// Request must be safe to repeat.
type Request struct {
	Method string
	URL    string
	Header http.Header
	Body   []byte
}

// Response is a final response: its status is neither 429 nor 5xx.
type Response struct {
	StatusCode int
	Body       []byte
}

// Sender spaces all attempts by one rate limit.
type Sender struct {
	httpClient *http.Client
	limiter    *rate.Limiter
}

// NewSender returns a Sender that starts at most requestsPerSecond attempts in a second.
func NewSender(httpClient *http.Client, requestsPerSecond int) *Sender {
	return &Sender{httpClient: httpClient, limiter: rate.NewLimiter(rate.Limit(requestsPerSecond), 1)}
}

// Send repeats request after a network error, a 429, a 5xx or any response with Retry-After.
func (s *Sender) Send(ctx context.Context, request Request) (Response, error) {
	backoff := initialBackoff
	for attemptCount := 1; ; attemptCount++ {
		response, retryAfter, err := s.sendOnce(ctx, request)
		if err == nil {
			return response, nil
		}
		if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
			return Response{}, ErrResponseTooLarge
		}
		if attemptCount == maxAttemptCount || retryAfter > maxRetryAfter {
			return Response{}, fmt.Errorf("%w after %d attempts: %w", ErrUnavailable, attemptCount, err)
		}
		select {
		case <-ctx.Done():
			return Response{}, fmt.Errorf("%w: %w", ErrUnavailable, ctx.Err())
		case <-time.After(max(backoff, retryAfter)):
			backoff *= 2
		}
	}
}

func (s *Sender) sendOnce(ctx context.Context, request Request) (Response, time.Duration, error) {
	if err := s.limiter.Wait(ctx); err != nil {
		return Response{}, 0, err
	}
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, request.URL, bytes.NewReader(request.Body))
	if err != nil {
		return Response{}, 0, err
	}
	maps.Copy(httpRequest.Header, request.Header)
	httpResponse, err := s.httpClient.Do(httpRequest)
	if err != nil {
		return Response{}, 0, err
	}
	body, err := io.ReadAll(http.MaxBytesReader(nil, httpResponse.Body, maxResponseBytes))
	if err = errors.Join(err, httpResponse.Body.Close()); err != nil {
		return Response{}, 0, err
	}

	statusCode, retryAfter := httpResponse.StatusCode, httpResponse.Header.Get("Retry-After")
	if statusCode == http.StatusTooManyRequests || statusCode >= http.StatusInternalServerError || retryAfter != "" {
		seconds, _ := strconv.Atoi(retryAfter) // An absent or date-valued header leaves the default backoff.
		return Response{}, time.Duration(seconds) * time.Second, fmt.Errorf("%s %s: status %d", request.Method, httpRequest.URL.Path, statusCode)
	}
	return Response{StatusCode: statusCode, Body: body}, 0, nil
}
