// Package connectionform declares what an administrator enters for each outside system, and saves
// and tests it. The app draws its form from these declarations.
package connectionform

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/edi"
	"zapas/internal/fiscal"
	"zapas/internal/inventorysync"
	"zapas/internal/problem"
)

// urlFieldName is the field of connection.Connection.URL. Other fields are settings or secrets.
const urlFieldName = "url"

type field struct {
	name         string
	fieldType    api.ConnectionFieldType
	isOptional   bool
	defaultValue string
}

type form struct {
	kind   api.ConnectionKind
	fields []field
	// check signs in with the stored connection and records the result on it. A failure of the
	// outside system is a *problem.Error.
	check func(ctx context.Context, s Service, facilityID uuid.UUID) error
}

const (
	typeURL    = api.ConnectionFieldTypeURL
	typeText   = api.ConnectionFieldTypeText
	typeSecret = api.ConnectionFieldTypeSecret
	typeFlag   = api.ConnectionFieldTypeFlag
)

var forms = []form{
	{
		kind: api.ConnectionKindIiko,
		fields: []field{
			{name: urlFieldName, fieldType: typeURL},
			{name: inventorysync.SettingLogin, fieldType: typeText},
			{name: inventorysync.SecretPassword, fieldType: typeSecret},
			{name: inventorysync.SecretCloudAPIKey, fieldType: typeSecret, isOptional: true},
			{name: inventorysync.SettingCloudAppID, fieldType: typeText, isOptional: true},
			{name: inventorysync.SecretCloudClientSecret, fieldType: typeSecret, isOptional: true},
			{name: inventorysync.SettingCloudURL, fieldType: typeURL, isOptional: true},
		},
		check: func(ctx context.Context, s Service, facilityID uuid.UUID) error {
			return inventorysync.Service{Pool: s.Pool, Connections: s.Connections}.CheckConnection(ctx, facilityID)
		},
	},
	{
		kind: api.ConnectionKindEdi,
		fields: []field{
			{name: urlFieldName, fieldType: typeURL, defaultValue: "https://diadoc-api.kontur.ru"},
			{name: edi.SettingIdentityURL, fieldType: typeURL, defaultValue: "https://identity.kontur.ru"},
			{name: edi.SettingBoxID, fieldType: typeText},
			{name: edi.SettingClientID, fieldType: typeText},
			{name: edi.SecretClientSecret, fieldType: typeSecret},
			{name: edi.SecretRefreshToken, fieldType: typeSecret},
			{name: edi.SettingCertificateID, fieldType: typeText, isOptional: true},
			{name: edi.SettingSignerLastName, fieldType: typeText, isOptional: true},
			{name: edi.SettingSignerFirstName, fieldType: typeText, isOptional: true},
			{name: edi.SettingSignerMiddleName, fieldType: typeText, isOptional: true},
			{name: edi.SettingSignerPosition, fieldType: typeText, isOptional: true},
			{name: edi.SettingUsesPowerOfAttorney, fieldType: typeFlag, isOptional: true},
		},
		check: func(ctx context.Context, s Service, facilityID uuid.UUID) error {
			return s.EDI.CheckConnection(ctx, facilityID, api.ConnectionKindEdi)
		},
	},
	{
		kind: api.ConnectionKindMarking,
		fields: []field{
			{name: urlFieldName, fieldType: typeURL, defaultValue: "https://markirovka.crpt.ru/api/v3/true-api"},
			{name: edi.SettingCertificateID, fieldType: typeText},
			{name: edi.SettingTaxID, fieldType: typeText, isOptional: true},
		},
		check: func(ctx context.Context, s Service, facilityID uuid.UUID) error {
			return s.EDI.CheckConnection(ctx, facilityID, api.ConnectionKindMarking)
		},
	},
	{
		kind: api.ConnectionKindTaxService,
		fields: []field{
			{name: urlFieldName, fieldType: typeURL, defaultValue: "https://openapi.nalog.ru:8090"},
			{name: fiscal.SecretMasterToken, fieldType: typeSecret},
		},
		check: func(ctx context.Context, s Service, facilityID uuid.UUID) error {
			return fiscal.CheckConnection(ctx, s.Connections, facilityID)
		},
	},
}

func findForm(kind api.ConnectionKind) (form, error) {
	index := slices.IndexFunc(forms, func(candidate form) bool { return candidate.kind == kind })
	if index < 0 {
		return form{}, problem.ErrNotFound
	}
	return forms[index], nil
}
