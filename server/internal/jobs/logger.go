package jobs

import (
	"fmt"
	"log/slog"
	"os"
)

// asynqLogger puts asynq's own messages into the structured log.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(values ...any) { l.logger.Debug(fmt.Sprint(values...)) }
func (l asynqLogger) Info(values ...any)  { l.logger.Info(fmt.Sprint(values...)) }
func (l asynqLogger) Warn(values ...any)  { l.logger.Warn(fmt.Sprint(values...)) }
func (l asynqLogger) Error(values ...any) { l.logger.Error(fmt.Sprint(values...)) }

// Fatal exits, as asynq.Logger requires.
func (l asynqLogger) Fatal(values ...any) {
	l.Error(values...)
	os.Exit(1)
}
