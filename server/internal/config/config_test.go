package config_test

import (
	"strings"
	"testing"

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
