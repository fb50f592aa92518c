package problem

import (
	"errors"

	"zapas/api"
)

// ToJobError returns the refusal in err's chain in its stored form, or nil if there is none.
func ToJobError(err error) *api.JobError {
	refusal, isRefusal := errors.AsType[*Error](err)
	if !isRefusal {
		return nil
	}
	return &api.JobError{Code: refusal.Code, Params: refusal.Params}
}
