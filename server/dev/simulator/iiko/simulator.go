// Package iiko simulates iiko Server and the vendor's cloud inventory API over HTTP. It follows the
// published descriptions of both; what they leave open is an Option. It never met a real server.
package iiko

import (
	"cmp"
	"crypto/rand"
	"crypto/sha1"
	"encoding/hex"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"zapas/api"
	"zapas/internal/connection"
	"zapas/internal/inventorysync"
)

const (
	login         = "zapas"
	password      = "simulated password"
	cloudAPIKey   = "simulated cloud key"
	tokenLifetime = time.Hour
	apiPath       = "/resto/api/"
)

// DuplicatePolicy is what happens to a new document with the number of a stored one.
type DuplicatePolicy string

// The values of DuplicatePolicy.
const (
	DuplicateCreates    DuplicatePolicy = "creates"
	DuplicateOverwrites DuplicatePolicy = "overwrites"
	DuplicateRejected   DuplicatePolicy = "rejected"
)

// Options chooses the behaviour that differs between installations or is not documented.
type Options struct {
	TimeZone *time.Location
	// SlotCount is the number of licence slots; 1 if zero.
	SlotCount            int
	Duplicates           DuplicatePolicy
	RejectsNegativeStock bool
	// RejectsWithStatusOK puts a business refusal in an HTTP 200 instead of a 409.
	RejectsWithStatusOK bool
	// ReportsMissAsError makes byNumber answer 404 instead of an empty list.
	ReportsMissAsError bool
	// DefaultStatus is for a document that states none; StatusNew if empty.
	DefaultStatus string
	// OmitsReportTimes gives the movement report bare dates.
	OmitsReportTimes bool
	// OnChange is called with the lock held after each change of the state.
	OnChange func(*State)
}

// Simulator is one server. It is safe for concurrent use.
type Simulator struct {
	options       Options
	mux           *http.ServeMux
	inFlightCount atomic.Int32

	mutex sync.Mutex
	state State
	// journal is nil after a change.
	journal *journal
	// tokens holds the remaining lifetime of each token, which only Advance reduces.
	tokens     map[string]time.Duration
	cloudToken string
	faults     faultPlan
	violations []string
	paths      []string
}

// New takes ownership of state.
func New(state State, options Options) *Simulator {
	s := &Simulator{options: options, state: state, tokens: map[string]time.Duration{}, mux: http.NewServeMux()}
	s.mux.HandleFunc("POST "+apiPath+"auth", s.handleLogin)
	s.handle("POST logout", func(_ http.ResponseWriter, r *http.Request) error {
		delete(s.tokens, r.URL.Query().Get("key"))
		return nil
	})
	s.registerCatalog()
	s.registerReports()
	s.registerDocuments()
	s.registerCloud()
	return s
}

// DescribeConnection returns the account at url, with the first expense account for write-offs.
func (s *Simulator) DescribeConnection(url string, hasCloud bool) connection.Connection {
	account := connection.Connection{
		Kind: api.ConnectionKindIiko, URL: url,
		Settings: map[string]string{inventorysync.SettingLogin: login, inventorysync.SettingCloudURL: url},
		Secrets:  connection.Secrets{inventorysync.SecretPassword: password},
	}
	s.Read(func(state *State) { account.Settings[inventorysync.SettingWriteoffAccountID] = state.Accounts[0].ID })
	if hasCloud {
		account.Secrets[inventorysync.SecretCloudAPIKey] = cloudAPIKey
	}
	return account
}

// Read calls visit with the lock held.
func (s *Simulator) Read(visit func(*State)) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	visit(&s.state)
}

// Change acts as a user of the server's own interface.
func (s *Simulator) Change(change func(*State)) {
	s.Read(func(state *State) {
		change(state)
		s.markChanged()
	})
}

// SetStatus posts or un-posts the documents with number, as a user of the server's own interface.
func (s *Simulator) SetStatus(number, status string) {
	s.Change(func(state *State) {
		for index := range state.Documents {
			if state.Documents[index].Number == number {
				state.Documents[index].Status = status
			}
		}
	})
}

// ListBalances returns the non-zero balances at instant.
func (s *Simulator) ListBalances(instant time.Time) (balances map[StockKey]Stock) {
	s.Read(func(*State) { balances = s.getJournal().sumUntil(instant) })
	return balances
}

// ListViolations returns the breaches of the vendor's limits: overlapping requests and long periods.
func (s *Simulator) ListViolations() (violations []string) {
	s.Read(func(*State) { violations = append(violations, s.violations...) })
	return violations
}

// TakePaths returns the paths that were requested since its last call.
func (s *Simulator) TakePaths() (paths []string) {
	s.Read(func(*State) { paths, s.paths = s.paths, nil })
	return paths
}

// CountTokens returns the number of taken licence slots.
func (s *Simulator) CountTokens() (count int) {
	s.Read(func(*State) { count = len(s.tokens) })
	return count
}

// TakeSlot logs another integration in.
func (s *Simulator) TakeSlot() {
	s.Read(func(*State) { s.tokens[rand.Text()] = tokenLifetime })
}

// Advance ages the tokens. Use does not renew one.
func (s *Simulator) Advance(duration time.Duration) {
	s.Read(func(*State) { s.ageTokens(duration) })
}

func (s *Simulator) ageTokens(duration time.Duration) {
	for token := range s.tokens {
		if s.tokens[token] -= duration; s.tokens[token] <= 0 {
			delete(s.tokens, token)
		}
	}
}

func (s *Simulator) markChanged() {
	s.journal = nil
	if s.options.OnChange != nil {
		s.options.OnChange(&s.state)
	}
}

func (s *Simulator) getJournal() *journal {
	if s.journal == nil {
		s.journal = replayDocuments(&s.state)
	}
	return s.journal
}

// ServeHTTP buffers the response, so that a request has ended here before its client can send the next.
func (s *Simulator) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if r.URL.Path == ControlPath {
		s.handleControl(w, r)
		return
	}
	overlaps := s.inFlightCount.Add(1) > 1
	response := httptest.NewRecorder()
	var isLost bool
	s.Read(func(*State) {
		s.paths = append(s.paths, r.URL.Path)
		if overlaps {
			s.violations = append(s.violations, r.URL.Path+" overlapped another request")
		}
		isLost = s.serveWithFault(response, r)
	})
	s.inFlightCount.Add(-1)
	if isLost {
		panic(http.ErrAbortHandler)
	}
	w.Header().Set("Content-Type", cmp.Or(response.Header().Get("Content-Type"), "text/plain"))
	w.WriteHeader(response.Code)
	_, _ = response.Body.WriteTo(w) // A failure means that the client is gone.
}

// statusError is a plain-text error response.
type statusError struct {
	status int
	text   string
}

func (e statusError) Error() string { return e.text }

// handle registers an endpoint that needs a token. Any error but a statusError is a malformed request.
func (s *Simulator) handle(route string, handler func(http.ResponseWriter, *http.Request) error) {
	method, path, _ := strings.Cut(route, " ")
	s.mux.HandleFunc(method+" "+apiPath+path, func(w http.ResponseWriter, r *http.Request) {
		if _, isValid := s.tokens[r.URL.Query().Get("key")]; !isValid {
			http.Error(w, "Token is expired or invalid", http.StatusUnauthorized)
			return
		}
		switch err := handler(w, r); err := err.(type) { //nolint:errorlint // Handlers do not wrap it.
		case nil:
		case statusError:
			http.Error(w, err.text, err.status)
		default:
			http.Error(w, err.Error(), http.StatusBadRequest)
		}
	})
}

func (s *Simulator) handleLogin(w http.ResponseWriter, r *http.Request) {
	hash := sha1.Sum([]byte(password))
	switch {
	case r.FormValue("login") != login || r.FormValue("pass") != hex.EncodeToString(hash[:]):
		http.Error(w, "Неверный пароль для пользователя", http.StatusUnauthorized)
	case len(s.tokens) >= max(1, s.options.SlotCount):
		http.Error(w, "License enhancement is required: no connections available for module 28008806", http.StatusForbidden)
	default:
		token := rand.Text()
		s.tokens[token] = tokenLifetime
		fmt.Fprint(w, token)
	}
}
