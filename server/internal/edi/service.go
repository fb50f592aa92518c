package edi

import (
	"context"
	"fmt"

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
// records the result on it. A failure of the service is a *problem.Error.
func (s *Service) CheckConnection(ctx context.Context, facilityID uuid.UUID, kind api.ConnectionKind) error {
	account, err := s.connections.Load(ctx, facilityID, kind)
	if err != nil {
		return err
	}
	var callError error
	if kind == api.ConnectionKindMarking {
		callError = s.newMarkingClient(facilityID, account).CheckConnection(ctx)
	} else {
		callError = s.newOperatorClient(facilityID, account).CheckConnection(ctx)
	}
	if err := s.recordResult(ctx, facilityID, account, callError); err != nil || callError == nil {
		return err
	}
	return connection.DescribeFailure(callError, getErrorCode(callError))
}

func (s *Service) recordResult(ctx context.Context, facilityID uuid.UUID, account connection.Connection, callError error) error {
	return s.connections.RecordResult(ctx, facilityID, account, callError, getErrorCode(callError))
}

// operator is a facility's account at its EDI operator.
type operator struct {
	client  *diadoc.Client
	account connection.Connection
}

func (s *Service) loadOperator(ctx context.Context, facilityID uuid.UUID) (operator, error) {
	account, err := s.connections.Load(ctx, facilityID, api.ConnectionKindEdi)
	if err != nil {
		return operator{account: account}, err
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
			return s.connections.RotateSecret(ctx, facilityID, account.Kind, SecretRefreshToken, func(stored connection.Connection) (string, error) {
				// A token goes only to the address that it was entered for.
				if stored.Settings[SettingIdentityURL] != account.Settings[SettingIdentityURL] {
					return "", fmt.Errorf("%w: %s changed during the call", httpretry.ErrUnavailable, SettingIdentityURL)
				}
				return exchange(stored.Secrets[SecretRefreshToken])
			})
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
