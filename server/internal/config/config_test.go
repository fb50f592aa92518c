package config_test

import (
	"errors"
	"os"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"

	"zapas/internal/config"
)

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	names := []string{"DATABASE_URL", "REDIS_URL", "S3_BUCKET", "SESSION_SECRET", "ENCRYPTION_KEY"}
	for _, name := range names {
		t.Setenv(name, "")
	}

	_, err := config.Load[config.Config]()

	for _, name := range names {
		if err == nil || !strings.Contains(err.Error(), name) {
			t.Errorf("Load error = %v, expected it to name %s", err, name)
		}
	}
}

func TestLoadRefusesShortSecretWithoutPrintingIt(t *testing.T) {
	t.Setenv("SESSION_SECRET", "hunter2")

	_, err := config.Load[config.Config]()

	if err == nil || !strings.Contains(err.Error(), "at least 32") || strings.Contains(err.Error(), "hunter2") {
		t.Errorf("Load error = %v, expected the minimum length without the value", err)
	}
}

func TestCheckAddressesNamesEachInvalidVariable(t *testing.T) {
	settings := config.Config{AllowedOrigins: []string{"api.example.com", "https://example.com/resto/api"}}
	settings.Storage.Endpoint = "s3.example.com"

	err := settings.CheckAddresses()

	for _, expected := range []string{"S3_ENDPOINT", "entry 2 of ALLOWED_ORIGINS"} {
		if err == nil || !strings.Contains(err.Error(), expected) {
			t.Errorf("CheckAddresses error = %v, expected it to name %s", err, expected)
		}
	}
}

func TestExampleFileListsEveryVariable(t *testing.T) {
	example, readError := os.ReadFile("../../../.env.example")
	variables, err := env.GetFieldParams(&config.Config{})
	if err := errors.Join(readError, err); err != nil {
		t.Fatal(err)
	}

	for _, variable := range variables {
		if line := "\n" + variable.Key + "=" + variable.DefaultValue + "\n"; !strings.Contains(string(example), line) {
			t.Errorf(".env.example lacks the line %q", line)
		}
	}
}
