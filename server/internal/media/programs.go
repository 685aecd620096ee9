package media

import (
	"fmt"
	"os/exec"
	"strings"
)

var requiredPrograms = []string{"ffmpeg", "ffprobe", "tesseract", "pdfinfo", "pdftotext", "pdftoppm"}

// CheckPrograms returns an error that names each video or receipt program missing from PATH.
func CheckPrograms() error {
	var missingPrograms []string
	for _, name := range requiredPrograms {
		if _, err := exec.LookPath(name); err != nil {
			missingPrograms = append(missingPrograms, name)
		}
	}
	if len(missingPrograms) > 0 {
		return fmt.Errorf("programs missing from PATH: %s; install ffmpeg, Tesseract and Poppler", strings.Join(missingPrograms, ", "))
	}
	return nil
}
