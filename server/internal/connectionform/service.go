package connectionform

import (
	"context"
	"errors"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/connection"
	"zapas/internal/edi"
	"zapas/internal/problem"
)

// testTimeout is below the app's timeout, so that a silent system is reported as a failed test.
const testTimeout = 15 * time.Second

// Service holds what the checks of the outside systems need.
type Service struct {
	Pool        *pgxpool.Pool
	Connections *connection.Service
	EDI         *edi.Service
}

// List describes every kind of connection, whether or not the facility has configured it.
func (s Service) List(ctx context.Context, facilityID uuid.UUID) ([]api.Connection, error) {
	statuses, err := connection.ListStatuses(ctx, s.Pool, facilityID)
	if err != nil {
		return nil, err
	}
	var descriptions []api.Connection
	for _, form := range forms {
		descriptions = append(descriptions, form.describe(statuses))
	}
	return descriptions, nil
}

func (f form) describe(statuses map[api.ConnectionKind]connection.Status) api.Connection {
	status, isConfigured := statuses[f.kind]
	description := api.Connection{
		Kind: f.kind, IsConfigured: isConfigured, LastError: status.LastError, LastFailure: status.LastFailure, LastUsedAt: status.LastUsedAt,
	}
	for _, field := range f.fields {
		value := field.defaultValue
		if isConfigured {
			value = field.getValue(status.URL, status.Settings)
		}
		description.Fields = append(description.Fields,
			api.ConnectionField{Name: field.name, Type: field.fieldType, IsRequired: !field.isOptional, Value: value})
	}
	return description
}

// getValue is empty for a secret.
func (f field) getValue(url string, settings map[string]string) string {
	if f.name == urlFieldName {
		return url
	}
	return settings[f.name]
}

// Save replaces the connection of kind with values, as ConnectionInput in the contract describes.
func (s Service) Save(ctx context.Context, actor auth.Principal, kind api.ConnectionKind, values map[string]string) (api.Connection, error) {
	form, err := findForm(kind)
	if err != nil {
		return api.Connection{}, err
	}
	statuses, err := connection.ListStatuses(ctx, s.Pool, actor.FacilityID)
	if err != nil {
		return api.Connection{}, err
	}
	entered, err := s.readValues(form, values, statuses[kind].Settings)
	if err != nil {
		return api.Connection{}, err
	}
	stored, err := s.Connections.Load(ctx, actor.FacilityID, kind)
	if err != nil && !errors.Is(err, connection.ErrNotConfigured) && !errors.Is(err, connection.ErrUndecryptable) {
		return api.Connection{}, err
	}
	if err := form.completeSecrets(entered, stored); err != nil {
		return api.Connection{}, err
	}
	if err := s.Connections.Save(ctx, actor, entered); err != nil {
		return api.Connection{}, err
	}
	statuses, err = connection.ListStatuses(ctx, s.Pool, actor.FacilityID)
	return form.describe(statuses), err
}

// readValues keeps the storedSettings that are not fields of form, such as iiko's departments.
func (s Service) readValues(form form, values, storedSettings map[string]string) (entered connection.Connection, err error) {
	entered = connection.Connection{Kind: form.kind, Settings: map[string]string{}, Secrets: connection.Secrets{}}
	maps.Copy(entered.Settings, storedSettings)
	for _, field := range form.fields {
		value := values[field.name]
		if field.fieldType == typeSecret {
			entered.Secrets[field.name] = value
			continue
		}
		value = strings.TrimSpace(value)
		if value == "" && !field.isOptional {
			return connection.Connection{}, problem.InvalidField(field.name, "required")
		}
		if field.fieldType == typeURL && value != "" {
			if value, err = s.Connections.ParseURL(field.name, value); err != nil {
				return connection.Connection{}, err
			}
		}
		if field.name == urlFieldName {
			entered.URL = value
		} else {
			entered.Settings[field.name] = value
		}
	}
	return entered, nil
}

// completeSecrets fills the empty secrets of entered from stored, unless an address differs.
func (f form) completeSecrets(entered, stored connection.Connection) error {
	hasNewAddress := slices.ContainsFunc(f.fields, func(field field) bool {
		return field.fieldType == typeURL && field.getValue(entered.URL, entered.Settings) != field.getValue(stored.URL, stored.Settings)
	})
	for _, field := range f.fields {
		if field.fieldType != typeSecret || entered.Secrets[field.name] != "" {
			continue
		}
		if !hasNewAddress {
			entered.Secrets[field.name] = stored.Secrets[field.name]
		}
		if entered.Secrets[field.name] == "" && !field.isOptional {
			return connection.ErrSecretRequired.With("field", field.name)
		}
	}
	return nil
}

// Test returns connection.ErrNotConfigured if there is nothing to test. A failure of the outside
// system is a result, not an error.
func (s Service) Test(ctx context.Context, facilityID uuid.UUID, kind api.ConnectionKind) (api.ConnectionTest, error) {
	form, err := findForm(kind)
	if err != nil {
		return api.ConnectionTest{}, err
	}
	if _, err := s.Connections.Load(ctx, facilityID, kind); err != nil {
		return api.ConnectionTest{}, err
	}

	ctx, cancel := context.WithTimeout(ctx, testTimeout)
	defer cancel()
	checkError := form.check(ctx, s, facilityID)
	if checkError == nil {
		return api.ConnectionTest{}, nil
	}
	// The timeout can also end the wait for iiko's lock, before any call.
	if problem.GetCode(checkError) == "" && ctx.Err() == nil {
		return api.ConnectionTest{}, checkError
	}
	failure := connection.DescribeFailure(checkError, "")
	result := api.ConnectionTest{ErrorCode: &failure.Code}
	if len(failure.Params) > 0 {
		result.ErrorParams = &failure.Params
	}
	return result, nil
}
