package jobs

import (
	"context"
	"os/exec"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"golang.org/x/sys/unix"

	"zapas/internal/testassert"
)

// readSubprocessPolicy returns the scheduling policy that a subprocess of the caller inherits.
func readSubprocessPolicy() (int, error) {
	output, err := exec.Command("cut", "-d", " ", "-f", "41", "/proc/self/stat").Output()
	if err != nil {
		return 0, err
	}
	return strconv.Atoi(strings.TrimSpace(string(output)))
}

func TestOnlyRecognitionRunsAtIdlePriority(t *testing.T) {
	t.Parallel()
	processPolicy, err := readSubprocessPolicy()
	testassert.RequireNoError(t, err)
	queue, resources := createQueue(t, miniredis.RunT(t)), createResources(t)
	queue.IsRecognitionIdle = true
	actual := map[string]int{}

	for _, queueName := range []string{queueRecognition, queueInteractive} {
		kind := &Kind{name: queueName, queue: queueName, timeout: time.Minute, run: func(context.Context, Resources, uuid.UUID) (err error) {
			actual[queueName], err = readSubprocessPolicy()
			return err
		}}
		testassert.RequireNoError(t, queue.runWithPriority(t.Context(), resources, kind, uuid.New()))
	}

	testassert.ExpectEqual(t, "policies", actual, map[string]int{queueRecognition: unix.SCHED_IDLE, queueInteractive: processPolicy})
}
