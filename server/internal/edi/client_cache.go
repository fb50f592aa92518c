package edi

import (
	"fmt"
	"sync"

	"github.com/google/uuid"

	"zapas/internal/connection"
)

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
