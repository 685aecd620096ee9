package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"

	"verandah/server/api"
	"verandah/server/internal/model"
)

// stallingScript marks that it has started, then waits until its parent process has ended.
const stallingScript = `#!/bin/sh
touch "$0.started"
while kill -0 $PPID 2>/dev/null; do sleep 1; done
`

var stalledPrograms = []string{"ffmpeg", "tesseract"}

// jobScenario holds a video job and a receipt job in the middle of their work on the instance that is killed.
type jobScenario struct {
	target             *deployment
	owner              user
	video, receipt     []byte
	stallingSearchPath string
}

func newJobScenario(ctx context.Context, target *deployment, owner user, receiptPath string) (*jobScenario, error) {
	videoPath := filepath.Join(target.directory, "video.mp4")
	if _, err := runProgram(ctx, "ffmpeg", "-f", "lavfi", "-i", "testsrc=duration=5", "-pix_fmt", "yuv420p", videoPath); err != nil {
		return nil, err
	}
	video, videoError := os.ReadFile(videoPath)
	receipt, receiptError := os.ReadFile(receiptPath)
	err := errors.Join(videoError, receiptError)
	for _, program := range stalledPrograms {
		err = errors.Join(err, os.WriteFile(filepath.Join(target.directory, program), []byte(stallingScript), 0o700))
	}
	searchPath := target.directory + string(os.PathListSeparator) + os.Getenv("PATH")
	return &jobScenario{target: target, owner: owner, video: video, receipt: receipt, stallingSearchPath: searchPath}, err
}

// startJobs returns once both jobs wait for a stalled program.
func (j *jobScenario) startJobs(ctx context.Context, server *instance) error {
	if _, err := server.uploadMedia(ctx, j.owner.token, model.MediaListingVideo, j.video); err != nil {
		return err
	}
	fileKey, err := server.uploadMedia(ctx, j.owner.token, model.MediaReceipt, j.receipt)
	if err != nil {
		return err
	}
	err = server.postJSON(ctx, j.owner.token, "/bond/receipts", api.ReceiptCheckRequest{
		ID: uuid.New(), FileKey: fileKey, State: new(api.StateVIC), RentWeekly: new(350), BondAmount: new(1303),
	})
	for _, program := range stalledPrograms {
		if err != nil {
			return err
		}
		err = retryUntilSuccess(ctx, func() error {
			_, err := os.Stat(filepath.Join(j.target.directory, program+".started"))
			return err
		})
	}
	return err
}

// verifyJobs waits for the surviving instance to take the jobs over, which it does after each job's timeout.
func (j *jobScenario) verifyJobs(ctx context.Context, killedAt time.Time) error {
	for _, expected := range []struct{ kind, resultQuery string }{
		{"check_receipt", "SELECT FROM receipt_checks WHERE result = 'pass'"},
		{"media_video", "SELECT FROM media WHERE purpose = 'listing_video' AND status = 'ready'"},
	} {
		var finished struct {
			Attempt   int
			HasResult bool
		}
		err := retryUntilSuccess(ctx, func() error {
			time.Sleep(time.Second)
			return j.target.db.Raw("SELECT attempt, EXISTS ("+expected.resultQuery+") AS has_result FROM river_job WHERE kind = ? AND finalized_at IS NOT NULL",
				expected.kind).Take(&finished).Error
		})
		if err != nil {
			return fmt.Errorf("wait for job of kind %s: %w", expected.kind, err)
		}
		if !finished.HasResult || finished.Attempt < 2 {
			return fmt.Errorf("job of kind %s ended with %+v, expected a result from a later attempt", expected.kind, finished)
		}
		fmt.Printf("%s finished on attempt %d, %s after the kill\n", expected.kind, finished.Attempt, time.Since(killedAt).Round(time.Second))
	}

	var scheduled struct{ RunCount, DueCount int }
	err := j.target.db.Raw("SELECT count(*) AS run_count, count(DISTINCT (args, scheduled_at)) AS due_count FROM river_job WHERE kind = 'scheduled'").
		Take(&scheduled).Error
	if err == nil && scheduled.RunCount != scheduled.DueCount {
		err = fmt.Errorf("scheduled jobs have %+v, expected equal counts", scheduled)
	}
	if err == nil {
		fmt.Printf("%d scheduled jobs ran once each\n", scheduled.RunCount)
	}
	return err
}
