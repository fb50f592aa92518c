package cluster

import (
	"context"
	"maps"
	"net"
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
