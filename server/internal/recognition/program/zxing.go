package program

import (
	"context"
	"errors"
	"image"
	"os/exec"
	"regexp"
)

var qrCodePattern = regexp.MustCompile(`(?m)^.*\.pgm QR ?Code "(.*)"$`)

// ReadQRCodes returns the text of every QR code in images, with repeats.
func ReadQRCodes(ctx context.Context, images []*image.Gray) ([]string, error) {
	var output []byte
	err := withImageFiles(images, func(paths []string) (err error) {
		output, err = runProgram(ctx, defaultTimeout, zxingReader, nil, append([]string{"-1", "-format", "QRCode"}, paths...)...)
		// ZXingReader exits with a status when an image has a damaged code, and still lists the others.
		if failure, isExit := errors.AsType[*ExitError](err); isExit && len(output) > 0 {
			if status, hasStatus := errors.AsType[*exec.ExitError](failure.Cause); hasStatus && status.Exited() {
				return nil
			}
		}
		return err
	})
	if err != nil {
		return nil, err
	}
	var texts []string
	for _, match := range qrCodePattern.FindAllSubmatch(output, -1) {
		texts = append(texts, string(match[1]))
	}
	return texts, nil
}
