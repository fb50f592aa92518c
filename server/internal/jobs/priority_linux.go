package jobs

import (
	"fmt"
	"runtime"

	"golang.org/x/sys/unix"
)

// setIdlePriority binds the calling goroutine to its thread and gives that thread SCHED_IDLE, which
// its subprocesses inherit. Unlike a high niceness, the policy lets a waking thread take the core at
// once. It cannot be undone without privileges, so the thread stays locked and ends with the goroutine.
func setIdlePriority() error {
	runtime.LockOSThread()
	// Lowering the niceness needs privileges, and the call sets it together with the policy.
	const maxNiceness = 19
	if err := unix.SchedSetAttr(0, &unix.SchedAttr{Policy: unix.SCHED_IDLE, Nice: maxNiceness}, 0); err != nil {
		return fmt.Errorf("set scheduling policy SCHED_IDLE: %w", err)
	}
	return nil
}
