package edi

import (
	"context"
	"errors"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"zapas/api"
	"zapas/internal/attachment"
	"zapas/internal/connection"
	"zapas/internal/connector/diadoc"
	"zapas/internal/connector/httpretry"
	"zapas/internal/connector/signer"
	"zapas/internal/connector/trueapi"
)

// Keys of the settings and secrets of an "edi" connection. A "marking" connection has
// SettingCertificateID and, optionally, SettingTaxID.
const (
	SettingIdentityURL         = "identity_url"
	SettingBoxID               = "box_id"
	SettingClientID            = "client_id"
	SettingCertificateID       = "certificate_id"
	SettingSignerLastName      = "signer_last_name"
	SettingSignerFirstName     = "signer_first_name"
	SettingSignerMiddleName    = "signer_middle_name"
	SettingSignerPosition      = "signer_position"
	SettingUsesPowerOfAttorney = "uses_power_of_attorney"
	SettingTaxID               = "tax_id"

	SecretClientSecret = "client_secret"
	SecretRefreshToken = "refresh_token"
)

// Service does the work that calls the operator, the marking system and the signing program.
type Service struct {
	pool        *pgxpool.Pool
	attachments *attachment.Service
	connections *connection.Service
	signer      signer.Signer

	operatorClients clientCache[*diadoc.Client]
	markingClients  clientCache[*trueapi.Client]
}

// NewService returns a Service. One serves a whole process, because it keeps the access tokens.
func NewService(pool *pgxpool.Pool, attachments *attachment.Service, connections *connection.Service, documentSigner signer.Signer) *Service {
	return &Service{pool: pool, attachments: attachments, connections: connections, signer: documentSigner}
}

// CheckConnection signs in with the facility's stored connection of kind, "edi" or "marking", and
// records the result on it. GetErrorCode classifies the error.
func (s *Service) CheckConnection(ctx context.Context, facilityID uuid.UUID, kind api.ConnectionKind) error {
	account, err := s.connections.Load(ctx, facilityID, kind)
	if err != nil {
		return err
	}
	if kind == api.ConnectionKindMarking {
		err = s.newMarkingClient(facilityID, account).CheckConnection(ctx)
	} else {
		err = s.newOperatorClient(facilityID, account).CheckConnection(ctx)
	}
	return errors.Join(err, s.connections.RecordResult(ctx, facilityID, account, err))
}

// operator is a facility's account at its EDI operator.
type operator struct {
	client  *diadoc.Client
	account connection.Connection
}

func (s *Service) loadOperator(ctx context.Context, facilityID uuid.UUID) (operator, error) {
	account, err := s.connections.Load(ctx, facilityID, api.ConnectionKindEdi)
	if err != nil {
		return operator{}, err
	}
	return operator{client: s.operatorClients.getOrCreate(facilityID, account, s.newOperatorClient), account: account}, nil
}

func (s *Service) newOperatorClient(facilityID uuid.UUID, account connection.Connection) *diadoc.Client {
	return diadoc.NewClient(s.connections.HTTPClient, diadoc.Config{
		APIURL:       account.URL,
		IdentityURL:  account.Settings[SettingIdentityURL],
		BoxID:        account.Settings[SettingBoxID],
		ClientID:     account.Settings[SettingClientID],
		ClientSecret: account.Secrets[SecretClientSecret],
		RotateRefreshToken: func(ctx context.Context, exchange func(string) (string, error)) error {
			// Another process may have rotated the token since account was loaded.
			current, err := s.connections.Load(ctx, facilityID, account.Kind)
			if err != nil {
				return err
			}
			refreshToken, err := exchange(current.Secrets[SecretRefreshToken])
			if err != nil {
				return err
			}
			return s.connections.ReplaceSecret(context.WithoutCancel(ctx), facilityID, current, SecretRefreshToken, refreshToken)
		},
	})
}

func (s *Service) newMarkingClient(facilityID uuid.UUID, account connection.Connection) *trueapi.Client {
	return trueapi.NewClient(s.connections.HTTPClient, trueapi.Config{
		APIURL: account.URL,
		TaxID:  account.Settings[SettingTaxID],
		SignChallenge: func(ctx context.Context, challenge []byte) ([]byte, error) {
			return s.signer.Sign(ctx, signer.Request{
				FacilityID: facilityID, CertificateID: account.Settings[SettingCertificateID], Format: signer.FormatAttached, Content: challenge,
			})
		},
	})
}

// clientCache keeps one client per facility until its connection changes.
type clientCache[Client any] struct {
	mutex   sync.Mutex
	entries map[uuid.UUID]cachedClient[Client]
}

type cachedClient[Client any] struct {
	configuration string
	client        Client
}

func (c *clientCache[Client]) getOrCreate(facilityID uuid.UUID, account connection.Connection, create func(uuid.UUID, connection.Connection) Client) Client {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.entries == nil {
		c.entries = map[uuid.UUID]cachedClient[Client]{}
	}
	configuration := fmt.Sprint(account.URL, account.Settings, account.Secrets[SecretClientSecret])
	if c.entries[facilityID].configuration != configuration {
		c.entries[facilityID] = cachedClient[Client]{configuration: configuration, client: create(facilityID, account)}
	}
	return c.entries[facilityID].client
}

// codeUnavailable is the code of a failure whose outcome is unknown.
const codeUnavailable = "edi_service_unavailable"

// errorCodes is ordered, because a refused address is also an unavailable service.
var errorCodes = []struct {
	cause error
	code  string
}{
	{connection.ErrNotConfigured, ErrNotConnected.Code},
	{connection.ErrHostNotAllowed, connection.ErrHostNotAllowed.Code},
	{httpretry.ErrUnavailable, codeUnavailable},
	{signer.ErrNotConfigured, "edi_signer_not_configured"},
	{signer.ErrCertificateNotFound, "edi_certificate_not_found"},
	{signer.ErrCertificateExpired, "edi_certificate_expired"},
	{signer.ErrFailed, "edi_signer_failed"},
	{diadoc.ErrUnauthorized, "edi_credentials_refused"},
	{diadoc.ErrSubscriptionExpired, "edi_subscription_expired"},
	{diadoc.ErrBoxForbidden, "edi_box_forbidden"},
	{diadoc.ErrUnsupportedTitle, "edi_format_not_signable"},
	{diadoc.ErrConflict, "edi_request_refused"},
	{diadoc.ErrRefused, "edi_request_refused"},
	{trueapi.ErrUnauthorized, "edi_credentials_refused"},
	{trueapi.ErrForbidden, "edi_marking_forbidden"},
	{trueapi.ErrRefused, "edi_request_refused"},
}

// GetErrorCode returns the code under which the app words a failure of an outside system or of the
// signing program, or "" for any other error.
func GetErrorCode(err error) string {
	for _, entry := range errorCodes {
		if errors.Is(err, entry.cause) {
			return entry.code
		}
	}
	return ""
}
