package diadoc_test

import (
	"context"
	"errors"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	simulator "zapas/dev/simulator/diadoc"
	"zapas/internal/connector/diadoc"
	"zapas/internal/edi"
	"zapas/internal/testassert"
)

type fixture struct {
	operator *simulator.Simulator
	box      *simulator.Box
	client   *diadoc.Client
}

func createFixture(t *testing.T, changeConfig func(*diadoc.Config)) fixture {
	t.Helper()
	operator := simulator.New()
	server := httptest.NewServer(operator)
	t.Cleanup(server.Close)
	box := operator.OpenBox("box")
	refreshToken := box.DescribeConnection(server.URL, "").Secrets[edi.SecretRefreshToken]
	config := diadoc.Config{
		APIURL: server.URL, IdentityURL: server.URL, BoxID: box.ID, ClientID: simulator.ClientID, ClientSecret: simulator.ClientSecret,
		RotateRefreshToken: func(_ context.Context, exchange func(string) (string, error)) (err error) {
			refreshToken, err = exchange(refreshToken)
			return err
		},
	}
	if changeConfig != nil {
		changeConfig(&config)
	}
	return fixture{operator: operator, box: box, client: diadoc.NewClient(server.Client(), config)}
}

func TestCheckConnectionNamesTheWrongSetting(t *testing.T) {
	testCases := map[string]struct {
		changeConfig func(*diadoc.Config)
		expected     error
	}{
		"valid":         {nil, nil},
		"client secret": {func(config *diadoc.Config) { config.ClientSecret = "other" }, diadoc.ErrUnauthorized},
		"box":           {func(config *diadoc.Config) { config.BoxID = "other" }, diadoc.ErrBoxForbidden},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			err := createFixture(t, testCase.changeConfig).client.CheckConnection(t.Context())

			if !errors.Is(err, testCase.expected) {
				t.Errorf("CheckConnection error = %v, expected %v", err, testCase.expected)
			}
		})
	}
}

func TestClientRenewsAnExpiredTokenWithTheRotatedRefreshToken(t *testing.T) {
	f := createFixture(t, nil)
	for range 3 {
		f.operator.ExpireAccessTokens()

		testassert.RequireNoError(t, f.client.CheckConnection(t.Context()))
	}
}

func TestClientRepeatsAThrottledRequest(t *testing.T) {
	f := createFixture(t, nil)
	f.box.SetFaults(simulator.Faults{ThrottleEvery: 2})
	for range 2 {
		testassert.RequireNoError(t, f.client.CheckConnection(t.Context()))
	}
}

func TestGenerateTitleStatesTheAcceptance(t *testing.T) {
	acceptance := diadoc.Acceptance{
		BuyerName:        `ООО "Кафе"`,
		AcceptedAt:       time.Date(2027, 1, 15, 9, 30, 0, 0, time.FixedZone("", 3*3600)),
		HasDiscrepancies: true,
		Signatory:        diadoc.Signatory{LastName: "Тестова", FirstName: "Анна", Position: "Директор"},
	}
	testCases := map[string]struct {
		document diadoc.Document
		expected string
	}{
		"УПД": {
			diadoc.Document{Version: "utd970_05_03_01"},
			`AcceptanceDate="15.01.2027" DocumentCreator="ООО &#34;Кафе&#34;"><ContentOperCode TotalCode="2">`,
		},
		"ЭТрН": {diadoc.Document{TypeNamedID: diadoc.TypeWaybill}, `ActualArrivalDateTime="15.01.2027T09:30:00+03:00"`},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := createFixture(t, nil)
			testCase.document.DocumentKey = f.box.Deliver(nil)

			title, err := f.client.GenerateTitle(t.Context(), testCase.document, acceptance)

			if err != nil || !strings.Contains(string(title), testCase.expected) {
				t.Errorf("title = %s, error = %v, expected it to contain %s", title, err, testCase.expected)
			}
		})
	}
}
