package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/account"
	"zapas/internal/auth"
	"zapas/internal/problem"
)

var errPlanRequired = problem.New(http.StatusForbidden, "plan_required", "the facility's plan does not include this feature")

// accessRule is an operation's x-access. The empty rule admits any employee on a bound device.
type accessRule struct {
	// Public admits a request without a session.
	Public bool `json:"public"`
	// Unbound admits a session whose device is not bound yet.
	Unbound bool `json:"unbound"`
	// The employee needs one of Sections and one of Roles.
	Sections []api.Section `json:"sections"`
	Roles    []api.Role    `json:"roles"`
	Admin    bool          `json:"admin"`
	Plan     api.Plan      `json:"plan"`
}

func (rule accessRule) check(principal auth.Principal) error {
	switch {
	case !rule.Unbound && principal.DeviceID == uuid.Nil:
		return account.ErrDeviceNotBound
	case len(rule.Sections) > 0 && !principal.HasSection(rule.Sections...),
		len(rule.Roles) > 0 && !principal.HasRole(rule.Roles...),
		rule.Admin && !principal.IsAdmin:
		return problem.ErrForbidden
	case rule.Plan != "" && principal.Plan != rule.Plan:
		return errPlanRequired.With("plan", rule.Plan)
	default:
		return nil
	}
}

// checkAccess authenticates r and applies rule. A nil rule refuses everyone.
func (s *Server) checkAccess(r *http.Request, rule *accessRule) error {
	if rule == nil {
		return problem.ErrForbidden
	}
	if rule.Public {
		return nil
	}
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return account.ErrSessionExpired
	}
	principal, err := s.accounts.Authenticate(r.Context(), token)
	if err != nil {
		return err
	}
	getRequestState(r.Context()).principal = principal
	return rule.check(principal)
}

// getPrincipal returns the caller of an operation that is not public.
func getPrincipal(ctx context.Context) auth.Principal {
	return getRequestState(ctx).principal
}
