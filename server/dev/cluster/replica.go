package cluster

import (
	"context"
	"maps"
	"net"
	"net/http"
	"os/exec"
)

// Replica is a further API process on the cluster's Redis and files.
type Replica struct {
	*Process
	// Cluster is a view whose URL, phones and commands are those of the replica. Do not close it.
	Cluster *Cluster
	// MetricsURL is the origin of the replica's metrics.
	MetricsURL string
}

// StartReplica serves the API on a port of its own. settings replaces environment variables, such
// as DATABASE_URL. The caller stops the process.
func (c *Cluster) StartReplica(ctx context.Context, settings map[string]string) (Replica, error) {
	view := *c
	view.settings = maps.Clone(c.settings)
	maps.Copy(view.settings, settings)
	port, err := findFreePort()
	if err != nil {
		return Replica{}, err
	}
	metricsPort, err := findFreePort()
	if err != nil {
		return Replica{}, err
	}
	view.URL = "http://" + net.JoinHostPort(loopback, port)
	view.settings["PORT"], view.settings["METRICS_ADDRESS"] = port, net.JoinHostPort(loopback, metricsPort)

	process := view.newProcess("replica-"+port, func() *exec.Cmd { return view.NewCommand("serve") }, view.checkHealth)
	return Replica{Process: process, Cluster: &view, MetricsURL: "http://" + view.settings["METRICS_ADDRESS"]}, process.Start(ctx)
}

// NewPhone returns a client of the API at c.URL. token may be empty.
func (c *Cluster) NewPhone(token string) *Phone {
	return &Phone{Token: token, baseURL: c.URL + "/v1", client: &http.Client{Transport: &http.Transport{}, Timeout: requestTimeout}}
}

// GetSetting returns the value of an environment variable of the binary.
func (c *Cluster) GetSetting(name string) string {
	return c.settings[name]
}
