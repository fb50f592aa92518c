package trueapi_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"

	"zapas/dev/simulator/signing"
	"zapas/dev/simulator/supplierxml"
	simulator "zapas/dev/simulator/trueapi"
	"zapas/internal/connector/httpretry"
	"zapas/internal/connector/signer"
	"zapas/internal/connector/trueapi"
)

const gtin = "04600000000015"

func createClient(t *testing.T, certificateID string) (*trueapi.Client, *simulator.Simulator) {
	t.Helper()
	marking := simulator.New()
	server := httptest.NewServer(marking)
	t.Cleanup(server.Close)
	return trueapi.NewClient(server.Client(), trueapi.Config{
		APIURL: server.URL,
		SignChallenge: func(ctx context.Context, challenge []byte) ([]byte, error) {
			return signing.Signer{}.Sign(ctx, signer.Request{CertificateID: certificateID, Format: signer.FormatAttached, Content: challenge})
		},
	}), marking
}

func TestGetCodeInfosSendsBatchesOfAThousand(t *testing.T) {
	client, marking := createClient(t, "director")

	infos, err := client.GetCodeInfos(t.Context(), supplierxml.CreateUnitCodes(gtin, "5", 2001))

	if sizes := marking.ListBatchSizes(); err != nil || len(infos) != 2001 || !slices.Equal(sizes, []int{1000, 1000, 1}) {
		t.Errorf("info count = %d, batch sizes = %v, error = %v", len(infos), sizes, err)
	}
}

func TestGetCodeInfosSurvivesTokenExpiryThrottlingAndLostResponses(t *testing.T) {
	client, marking := createClient(t, "director")
	marking.SetFaults(simulator.Faults{ThrottleEvery: 2, LoseResponseEvery: 3})
	for range 2 {
		marking.ExpireTokens()

		infos, err := client.GetCodeInfos(t.Context(), supplierxml.CreateUnitCodes(gtin, "5", 1))

		if err != nil || len(infos) != 1 {
			t.Fatalf("infos = %v, error = %v, expected one info", infos, err)
		}
	}
}

func TestGetCodeInfosTreatsStatus404AsAnAnswer(t *testing.T) {
	client, _ := createClient(t, "director")

	infos, err := client.GetCodeInfos(t.Context(), supplierxml.CreateUnitCodes(gtin, simulator.NotFoundSerialPrefix, 1))

	if err != nil || len(infos) != 1 || infos[0].Status != trueapi.StatusNotFound {
		t.Errorf("infos = %v, error = %v, expected one with status %s", infos, err, trueapi.StatusNotFound)
	}
}

func TestGetCodeInfosReturnsTheOtherAnswersWhenOneCodeTimesOut(t *testing.T) {
	client, marking := createClient(t, "director")
	codes := supplierxml.CreateUnitCodes(gtin, "5", 2)
	marking.SetStatus(codes[0], simulator.StatusTimeout)

	infos, err := client.GetCodeInfos(t.Context(), codes)

	expected := []trueapi.CodeInfo{{Code: codes[1], Status: "INTRODUCED"}}
	if !errors.Is(err, httpretry.ErrUnavailable) || !slices.Equal(infos, expected) {
		t.Errorf("infos = %v, error = %v, expected %v and %v", infos, err, expected, httpretry.ErrUnavailable)
	}
}

func TestCheckConnectionFailsWithAnUntrustedCertificate(t *testing.T) {
	client, _ := createClient(t, signing.UntrustedCertificateID)

	if err := client.CheckConnection(t.Context()); !errors.Is(err, trueapi.ErrUnauthorized) {
		t.Errorf("CheckConnection error = %v, expected %v", err, trueapi.ErrUnauthorized)
	}
}

func TestSignInWithoutTokenIsRefused(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) { fmt.Fprint(w, "{}") }))
	defer server.Close()
	client := trueapi.NewClient(server.Client(), trueapi.Config{
		APIURL: server.URL, SignChallenge: func(context.Context, []byte) ([]byte, error) { return []byte("signature"), nil },
	})

	if err := client.CheckConnection(t.Context()); !errors.Is(err, trueapi.ErrUnauthorized) {
		t.Errorf("CheckConnection error = %v, expected %v", err, trueapi.ErrUnauthorized)
	}
}
