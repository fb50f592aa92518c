package iiko

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
)

// ControlPath takes a Control as JSON, for browser tests and for trying the demo facility.
const ControlPath = "/simulator/control"

// FaultKind is a way in which a request goes wrong.
type FaultKind string

// The values of FaultKind.
const (
	FaultNone FaultKind = ""
	// FaultLostRequest closes the connection and applies nothing; FaultLostResponse applies the request first.
	FaultLostRequest  FaultKind = "lost_request"
	FaultLostResponse FaultKind = "lost_response"
	// FaultLateCommit closes the connection and applies the request after the next lookup has missed it.
	FaultLateCommit FaultKind = "late_commit"
	// FaultRestart applies the request, invalidates all tokens and answers with a proxy's web page.
	FaultRestart FaultKind = "restart"
	// FaultErrorPage answers with that page and applies nothing.
	FaultErrorPage   FaultKind = "error_page"
	FaultTokenExpiry FaultKind = "token_expiry"
	// FaultInternalError answers 500 with Text, and FaultRefusal refuses a document with it.
	FaultInternalError FaultKind = "internal_error"
	FaultRefusal       FaultKind = "refusal"
)

// Fault affects the next Count requests that have Method, if set, and whose path contains Path.
type Fault struct {
	Kind   FaultKind `json:"kind"`
	Method string    `json:"method"`
	Path   string    `json:"path"`
	Text   string    `json:"text"`
	// SkipCount matching requests pass first.
	SkipCount int `json:"skip_count"`
	Count     int `json:"count"`
}

// Control replaces the planned faults, and un-posts the document with UnpostNumber if that is set.
type Control struct {
	Faults       []Fault `json:"faults"`
	UnpostNumber string  `json:"unpost_number"`
}

type faultPlan struct {
	planned []Fault
	choose  func(*http.Request) FaultKind
	// refusalText is the business refusal of the current request.
	refusalText string
	lateCommits []func()
}

// PlanFaults replaces the planned faults.
func (s *Simulator) PlanFaults(faults ...Fault) {
	s.Read(func(*State) { s.faults.planned = faults })
}

// ChooseFaults lets choose decide about each request that no planned fault affects. It may be nil.
func (s *Simulator) ChooseFaults(choose func(*http.Request) FaultKind) {
	s.Read(func(*State) { s.faults.choose = choose })
}

func (s *Simulator) handleControl(w http.ResponseWriter, r *http.Request) {
	var control Control
	if err := json.NewDecoder(r.Body).Decode(&control); err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	s.PlanFaults(control.Faults...)
	if control.UnpostNumber != "" {
		s.SetStatus(control.UnpostNumber, StatusNew)
	}
}

func (plan *faultPlan) takeFault(r *http.Request) Fault {
	for index := range plan.planned {
		fault := &plan.planned[index]
		if fault.Count == 0 || !strings.Contains(r.URL.Path, fault.Path) || fault.Method != "" && fault.Method != r.Method {
			continue
		}
		if fault.SkipCount > 0 {
			fault.SkipCount--
			continue
		}
		fault.Count--
		return *fault
	}
	if plan.choose == nil {
		return Fault{}
	}
	return Fault{Kind: plan.choose(r), Text: "java.lang.IllegalStateException"}
}

// serveWithFault reports whether the connection must close without a response.
func (s *Simulator) serveWithFault(w http.ResponseWriter, r *http.Request) (isLost bool) {
	if r.Method == http.MethodGet {
		lateCommits := s.faults.lateCommits
		s.faults.lateCommits = nil
		for _, commit := range lateCommits {
			defer commit()
		}
	}

	fault := s.faults.takeFault(r)
	switch fault.Kind {
	case FaultLostRequest:
		return true
	case FaultLateCommit:
		s.deferRequest(r)
		return true
	case FaultRestart:
		s.mux.ServeHTTP(httptest.NewRecorder(), r)
		clear(s.tokens)
		writeErrorPage(w)
	case FaultErrorPage:
		writeErrorPage(w)
	case FaultInternalError:
		http.Error(w, fault.Text, http.StatusInternalServerError)
	case FaultTokenExpiry:
		s.ageTokens(tokenLifetime)
		s.mux.ServeHTTP(w, r)
	case FaultRefusal:
		s.faults.refusalText = fault.Text
		s.mux.ServeHTTP(w, r)
		s.faults.refusalText = ""
	default:
		s.mux.ServeHTTP(w, r)
	}
	return fault.Kind == FaultLostResponse
}

// deferRequest checks the token now, as a server does that then works on the request for a long time.
func (s *Simulator) deferRequest(r *http.Request) {
	token := r.URL.Query().Get("key")
	body, err := io.ReadAll(r.Body)
	if _, isValid := s.tokens[token]; !isValid || err != nil {
		return
	}
	deferred := r.Clone(context.Background())
	deferred.Body = io.NopCloser(bytes.NewReader(body))
	s.faults.lateCommits = append(s.faults.lateCommits, func() {
		if _, isValid := s.tokens[token]; !isValid {
			s.tokens[token] = tokenLifetime
			defer delete(s.tokens, token)
		}
		s.mux.ServeHTTP(httptest.NewRecorder(), deferred)
	})
}

func writeErrorPage(w http.ResponseWriter) {
	w.Header().Set("Content-Type", "text/html")
	w.WriteHeader(http.StatusBadGateway)
	_, _ = io.WriteString(w, "<html><body><h1>502 Bad Gateway</h1></body></html>") // The response is buffered.
}
