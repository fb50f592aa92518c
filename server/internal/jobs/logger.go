package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"sync"

	"github.com/redis/go-redis/v9"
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

// redisLogger does the same for asynq's Redis client, which would write plain text.
type redisLogger struct{ logger *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, values ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, values...))
}

var redisLoggerOnce sync.Once

// setRedisLogger keeps the first logger, because the client has one for the whole process.
func setRedisLogger(logger *slog.Logger) {
	redisLoggerOnce.Do(func() { redis.SetLogger(redisLogger{logger}) })
}
