package cluster

import (
	"context"
	"crypto/rand"
	"fmt"
	"os"
	"os/exec"
)

// startRedis turns persistence off, so that a restart loses every task.
func (c *Cluster) startRedis(ctx context.Context) (err error) {
	if c.redisPort, err = findFreePort(); err != nil {
		return err
	}
	c.redisPassword = rand.Text()
	c.settings["REDIS_URL"] = fmt.Sprintf("redis://:%s@%s:%s", c.redisPassword, loopback, c.redisPort)
	c.Redis = c.newProcess("redis",
		func() *exec.Cmd {
			return exec.Command("redis-server", "--bind", loopback, "--port", c.redisPort,
				"--requirepass", c.redisPassword, "--dir", c.directory, "--save", "")
		},
		func(ctx context.Context) error { return c.sendRedisCommand(ctx, "PING") })
	return c.Redis.Start(ctx)
}

// FlushRedis deletes every key of the cluster's Redis.
func (c *Cluster) FlushRedis(ctx context.Context) error {
	return c.sendRedisCommand(ctx, "FLUSHALL")
}

func (c *Cluster) sendRedisCommand(ctx context.Context, name string) error {
	command := exec.CommandContext(ctx, "redis-cli", "-e", "-h", loopback, "-p", c.redisPort, name)
	command.Env = append(os.Environ(), "REDISCLI_AUTH="+c.redisPassword)
	_, err := runToCompletion(command)
	return err
}
