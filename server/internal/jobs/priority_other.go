//go:build !linux

package jobs

// setIdlePriority does nothing, because only Linux has SCHED_IDLE.
func setIdlePriority() error { return nil }
