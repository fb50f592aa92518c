// Package trueapi simulates the national marking system's True API in memory.
package trueapi

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"sync"

	"github.com/google/uuid"

	"zapas/dev/simulator/signing"
	"zapas/internal/connector/signer"
	client "zapas/internal/connector/trueapi"
)

// A code is in circulation unless SetStatus says otherwise or its serial starts with one of these prefixes.
const (
	RetiredSerialPrefix  = "5Out"
	NotFoundSerialPrefix = "5Nil"
)

// StatusTimeout, given to SetStatus, makes the lookup of that one code fail.
const StatusTimeout = "TIMEOUT"

const serialOffset = len("01") + 14 + len("21")

// Faults are the simulator's misbehaviours. The zero value has none.
type Faults struct {
	// ThrottleEvery answers every nth lookup with 429.
	ThrottleEvery int
	// LoseResponseEvery drops the connection of every nth lookup.
	LoseResponseEvery int
	// HasNoContract answers every lookup with 403.
	HasNoContract bool
}

// Simulator is an http.Handler.
type Simulator struct {
	mutex      sync.Mutex
	faults     Faults
	challenges map[string]string
	tokens     map[string]bool
	statuses   map[string]string
	batchSizes []int
}

type object = map[string]any

// New returns a Simulator without faults.
func New() *Simulator {
	return &Simulator{challenges: map[string]string{}, tokens: map[string]bool{}, statuses: map[string]string{}}
}

// SetFaults replaces the faults.
func (s *Simulator) SetFaults(faults Faults) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.faults = faults
}

// SetStatus fixes the answer for code.
func (s *Simulator) SetStatus(code, status string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.statuses[code] = status
}

// ExpireTokens makes every issued token invalid.
func (s *Simulator) ExpireTokens() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	clear(s.tokens)
}

// ListBatchSizes returns the number of codes in each authorised lookup.
func (s *Simulator) ListBatchSizes() []int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.batchSizes)
}

func (s *Simulator) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	switch r.Method + " " + r.URL.Path {
	case "GET /auth/key":
		challengeID, data := uuid.NewString(), uuid.NewString()
		s.challenges[challengeID] = data
		writeJSON(w, http.StatusOK, object{"uuid": challengeID, "data": data})
	case "POST /auth/simpleSignIn":
		s.signIn(w, r)
	case "POST /cises/info":
		s.lookUpCodes(w, r)
	default:
		http.NotFound(w, r)
	}
}

func (s *Simulator) signIn(w http.ResponseWriter, r *http.Request) {
	var answer struct {
		UUID      string `json:"uuid"`
		Signature []byte `json:"data"`
	}
	err := json.NewDecoder(r.Body).Decode(&answer)
	data, isIssued := s.challenges[answer.UUID]
	if err != nil || !isIssued || !signing.IsValid(answer.Signature, signer.FormatAttached, []byte(data)) {
		writeJSON(w, http.StatusBadRequest, object{"error_message": "Подпись невалидна"})
		return
	}
	token := uuid.NewString()
	delete(s.challenges, answer.UUID)
	s.tokens[token] = true
	writeJSON(w, http.StatusOK, object{"token": token})
}

func (s *Simulator) lookUpCodes(w http.ResponseWriter, r *http.Request) {
	if !s.tokens[strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer ")] {
		http.Error(w, "<UnauthorizedException><error>unauthorized</error></UnauthorizedException>", http.StatusUnauthorized)
		return
	}
	var codes []string
	err := json.NewDecoder(r.Body).Decode(&codes)
	s.batchSizes = append(s.batchSizes, len(codes))
	switch lookupCount := len(s.batchSizes); {
	case err != nil || len(codes) == 0 || len(codes) > client.MaxBatchSize:
		writeJSON(w, http.StatusBadRequest, object{"error_message": "Некорректный список кодов"})
	case s.faults.HasNoContract:
		writeJSON(w, http.StatusForbidden, object{"error_message": "Отсутствует действующий договор по ТГ"})
	case s.faults.ThrottleEvery > 0 && lookupCount%s.faults.ThrottleEvery == 0:
		writeJSON(w, http.StatusTooManyRequests, object{"error_message": "Превышен лимит запросов"})
	case s.faults.LoseResponseEvery > 0 && lookupCount%s.faults.LoseResponseEvery == 0:
		panic(http.ErrAbortHandler)
	default:
		s.writeResults(w, codes)
	}
}

// writeResults answers in reverse order, because the real service does not keep the request's.
func (s *Simulator) writeResults(w http.ResponseWriter, codes []string) {
	statusCode := http.StatusNotFound
	var results []object
	for _, code := range slices.Backward(codes) {
		info := object{"requestedCis": code}
		result := object{"cisInfo": info}
		status := s.getStatus(code)
		switch status {
		case client.StatusNotFound:
			result["errorCode"], result["errorMessage"] = "404", "КИ не найден"
		case StatusTimeout:
			result["errorCode"], result["errorMessage"] = "504", "Превышено время ожидания"
		case "RETIRED":
			info["status"], info["withdrawReason"] = status, "RETAIL"
		default:
			info["status"] = status
		}
		if status != client.StatusNotFound {
			statusCode = http.StatusOK
		}
		results = append(results, result)
	}
	writeJSON(w, statusCode, results)
}

func (s *Simulator) getStatus(code string) string {
	serial := code[min(serialOffset, len(code)):]
	switch {
	case s.statuses[code] != "":
		return s.statuses[code]
	case strings.HasPrefix(serial, RetiredSerialPrefix):
		return "RETIRED"
	case strings.HasPrefix(serial, NotFoundSerialPrefix):
		return client.StatusNotFound
	default:
		return "INTRODUCED"
	}
}

func writeJSON(w http.ResponseWriter, statusCode int, value any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(statusCode)
	_ = json.NewEncoder(w).Encode(value)
}
