package httpapi_test

import (
	"encoding/json"
	"net"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/httpapi"
	"zapas/internal/jobs"
	"zapas/internal/mailer"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

const newPassword = "пароль из слов"

func init() {
	registerAccessCases(map[string]accessCase{
		"changePassword": func(s *testServer) accessRequest {
			body := api.PasswordChange{CurrentPassword: s.createCredentials(s.facility.Manager).Password, NewPassword: newPassword}
			return accessRequest{path: "/me/password", body: body}
		},
		"issuePasswordCode": func(s *testServer) accessRequest {
			return accessRequest{path: formatEmployeePath(s.facility.Accountant) + "/password-codes", body: object{"language": "en"}}
		},
		"requestPasswordReset": func(*testServer) accessRequest {
			body := object{"email": "nobody@example.com", "language": "en"}
			return accessRequest{path: "/password-reset-requests", body: body, isCallerScoped: true}
		},
		"resetPassword": func(s *testServer) accessRequest {
			// The operation is public and a code works once, so each request carries a new one.
			return accessRequest{path: "/password-resets", body: freshReset{s}, isCallerScoped: true}
		},
	})
}

type freshReset struct{ server *testServer }

func (r freshReset) MarshalJSON() ([]byte, error) {
	return json.Marshal(r.server.createReset(r.server.facility.Accountant))
}

// createReset gives employee a password and the administrator's code for replacing it.
func (s *testServer) createReset(employee auth.Principal) api.PasswordReset {
	email := s.createCredentials(employee).Email
	issued, err := s.Accounts.IssuePasswordCode(s.t.Context(), s.facility.Manager, employee.EmployeeID)
	testassert.RequireNoError(s.t, err)
	return api.PasswordReset{Email: email, Code: issued.Code, NewPassword: newPassword}
}

func (s *testServer) readMailedCode(email, expectedSubject string) string {
	s.t.Helper()
	message, _ := s.mailbox.GetLatest(email)
	if message.Subject != expectedSubject {
		s.t.Fatalf("subject = %q, expected %q", message.Subject, expectedSubject)
	}
	return strings.ReplaceAll(regexp.MustCompile(`\d{5} \d{5}`).FindString(message.Text), " ", "")
}

func (s *testServer) replaceMail(sender mailer.Sender) {
	var err error
	s.Mail = sender
	s.handler, err = httpapi.NewHandler(s.Dependencies)
	testassert.RequireNoError(s.t, err)
}

func (s *testServer) sendSignIn(email, password string) testResponse {
	return s.newClient("").send("POST", "/sessions", api.Credentials{Email: email, Password: password, DeviceID: "phone"})
}

func (s *testServer) sendReset(reset api.PasswordReset) testResponse {
	return s.newClient("").send("POST", "/password-resets", reset)
}

func (s *testServer) requestResetMail(email string) testResponse {
	return s.newClient("").send("POST", "/password-reset-requests", object{"email": email, "language": "en"})
}

func TestPasswordChangeEndsOtherSessionsOnly(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	credentials := s.createCredentials(s.facility.Accountant)
	phone, otherPhone := s.signIn(s.facility.Accountant), s.signIn(s.facility.Accountant)

	phone.send("PUT", "/me/password", api.PasswordChange{CurrentPassword: credentials.Password, NewPassword: newPassword}).
		expectStatus(http.StatusNoContent)

	phone.send("GET", "/me", nil).expectStatus(http.StatusOK)
	otherPhone.send("GET", "/me", nil).expectProblem(http.StatusUnauthorized, "session_expired")
	s.sendSignIn(credentials.Email, newPassword).expectStatus(http.StatusOK)
}

func TestInvalidPasswordChangeIsRefused(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	password := s.createCredentials(s.facility.Accountant).Password
	phone := s.signIn(s.facility.Accountant)

	for expectedCode, change := range map[string]api.PasswordChange{
		"current_password_wrong": {CurrentPassword: "incorrect", NewPassword: newPassword},
		"validation_failed":      {CurrentPassword: password, NewPassword: password},
		"password_too_long":      {CurrentPassword: password, NewPassword: strings.Repeat("я", 37)},
	} {
		phone.send("PUT", "/me/password", change).expectProblem(http.StatusUnprocessableEntity, expectedCode)
	}
}

func TestMailedInvitationSetsTheFirstPassword(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	manager := s.signIn(s.facility.Manager)
	employee := decodeResponse[api.Employee](manager.send("POST", "/employees", uniqueEmployee{}))

	manager.send("POST", "/employees/"+employee.ID.String()+"/password-codes", object{"language": "ru"}).expectStatus(http.StatusOK)
	code := s.readMailedCode(employee.Email, "Приглашение в «Запас»")
	s.sendReset(api.PasswordReset{Email: employee.Email, Code: code, NewPassword: newPassword}).expectStatus(http.StatusNoContent)

	s.sendSignIn(employee.Email, newPassword).expectStatus(http.StatusOK)
}

func TestAdministratorGetsTheCodeWhenMailIsNotSent(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	email := s.createCredentials(s.facility.Accountant).Email
	// This server closes the connection without a greeting.
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	testassert.RequireNoError(t, err)
	defer listener.Close()
	go func() {
		if connection, err := listener.Accept(); err == nil {
			connection.Close()
		}
	}()
	failingSender, err := mailer.NewSender("smtp://"+listener.Addr().String(), "zapas@example.com")
	testassert.RequireNoError(t, err)

	for expected, sender := range map[api.MailStatus]mailer.Sender{api.MailStatusNotConfigured: {}, api.MailStatusFailed: failingSender} {
		s.replaceMail(sender)
		issued := decodeResponse[api.IssuedPasswordCode](s.signIn(s.facility.Manager).
			send("POST", formatEmployeePath(s.facility.Accountant)+"/password-codes", object{"language": "en"}))

		if issued.MailStatus != expected {
			t.Errorf("mail_status = %s, expected %s", issued.MailStatus, expected)
		}
		s.sendReset(api.PasswordReset{Email: email, Code: issued.Code, NewPassword: newPassword}).expectStatus(http.StatusNoContent)
	}
}

func TestMailedResetCodeEndsEverySession(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	email := s.createCredentials(s.facility.Accountant).Email
	phone := s.signIn(s.facility.Accountant)

	s.requestResetMail(strings.ToUpper(email)).expectStatus(http.StatusNoContent)
	s.runJobs(jobs.SendResetMail)
	code := s.readMailedCode(email, "Your Zapas password code")
	s.sendReset(api.PasswordReset{Email: email, Code: code, NewPassword: newPassword}).expectStatus(http.StatusNoContent)

	phone.send("GET", "/me", nil).expectProblem(http.StatusUnauthorized, "session_expired")
}

func TestResetRequestForUnknownEmailSucceedsAndSendsNothing(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)

	s.requestResetMail("nobody@example.com").expectStatus(http.StatusNoContent)
	s.runJobs(jobs.SendResetMail)

	if message, exists := s.mailbox.GetLatest("nobody@example.com"); exists {
		t.Errorf("message = %q, expected none", message)
	}
}

func TestResetRequestNamesAbsentMailConfiguration(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	s.replaceMail(mailer.Sender{})

	s.requestResetMail("anna@example.com").expectProblem(http.StatusConflict, "mail_not_configured")
}

func TestResetRequestsAreLimitedAndKeepTheAdministratorsCode(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	reset := s.createReset(s.facility.Accountant)
	for range 3 {
		s.requestResetMail(reset.Email).expectStatus(http.StatusNoContent)
	}
	s.runJobs(jobs.SendResetMail)

	s.requestResetMail(reset.Email).expectProblem(http.StatusTooManyRequests, "too_many_attempts")
	s.sendReset(reset).expectStatus(http.StatusNoContent)
}

func TestUnusablePasswordCodeIsRefused(t *testing.T) {
	t.Parallel()
	shared := newTestServer(t)
	for name, invalidate := range map[string]func(*testServer, *api.PasswordReset){
		"used":    func(s *testServer, reset *api.PasswordReset) { s.sendReset(*reset).expectStatus(http.StatusNoContent) },
		"expired": func(s *testServer, _ *api.PasswordReset) { s.execSQL(`UPDATE password_codes SET expires_at = now()`) },
		"of another employee": func(s *testServer, reset *api.PasswordReset) {
			reset.Email = s.createCredentials(s.facility.Manager).Email
		},
		"of a deactivated employee": func(s *testServer, _ *api.PasswordReset) {
			s.signIn(s.facility.Manager).setActive(s.facility.Accountant, false).expectStatus(http.StatusOK)
		},
	} {
		t.Run(name, func(t *testing.T) {
			s := *shared
			s.t, s.facility = t, testdb.CreateFacility(t, shared.Pool)
			reset := s.createReset(s.facility.Accountant)

			invalidate(&s, &reset)

			s.sendReset(reset).expectProblem(http.StatusUnprocessableEntity, "password_code_invalid")
		})
	}
}

func TestFiveWrongPasswordCodesLockTheEmail(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	reset := s.createReset(s.facility.Accountant)
	guess := reset
	guess.Code = s.createReset(s.facility.Merchandiser).Code
	for range 5 {
		s.sendReset(guess).expectProblem(http.StatusUnprocessableEntity, "password_code_invalid")
	}

	s.sendReset(reset).expectProblem(http.StatusTooManyRequests, "too_many_attempts")
}
