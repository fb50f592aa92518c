package cluster

import (
	"fmt"
	"os"
	"strconv"
	"strings"
	"time"
)

// clockTick is the unit of CPU time in /proc.
const clockTick = 10 * time.Millisecond

// ReadPeakMemory returns the largest resident size of the running process in bytes. It needs Linux.
func (p *Process) ReadPeakMemory() (int, error) {
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", p.command.Process.Pid))
	if err != nil {
		return 0, err
	}
	var kibibytes int
	_, value, _ := strings.Cut(string(status), "VmHWM:")
	_, err = fmt.Sscan(value, &kibibytes)
	return kibibytes << 10, err
}

// ReadCPUTime returns the CPU time of the running process and its children. It needs Linux.
func (p *Process) ReadCPUTime() (time.Duration, error) {
	entries, err := os.ReadDir("/proc")
	processID := strconv.Itoa(p.command.Process.Pid)
	var total time.Duration
	for _, entry := range entries {
		stat, err := os.ReadFile("/proc/" + entry.Name() + "/stat")
		if err != nil {
			continue // The entry is not a process, or the process has ended.
		}
		// After the command name, field 1 is the parent and fields 11 to 14 are the user and system
		// time of the process and of its ended children.
		fields := strings.Fields(string(stat[strings.LastIndexByte(string(stat), ')')+1:]))
		if len(fields) < 15 || (entry.Name() != processID && fields[1] != processID) {
			continue
		}
		for _, field := range fields[11:15] {
			tickCount, err := strconv.Atoi(field)
			if err != nil {
				return 0, fmt.Errorf("parse CPU time of process %s: %w", entry.Name(), err)
			}
			total += time.Duration(tickCount) * clockTick
		}
	}
	return total, err
}
