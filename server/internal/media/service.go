package media

import (
	"log/slog"

	"gocloud.dev/blob"
	"gorm.io/gorm"

	"verandah/server/internal/clock"
	"verandah/server/internal/job"
	"verandah/server/internal/ratelimit"
)

// Service stores and serves files.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Jobs   *job.Queue
	Bucket *blob.Bucket
	Limits ratelimit.Limits
	Logger *slog.Logger
}

// RegisterJobs registers the package's background work.
func (s *Service) RegisterJobs(registry *job.Registry) {
	job.Register(registry, videoJobTimeout, s.workVideoJob)
	job.Register(registry, blobDeletionTimeout, s.workBlobDeletionJob)
	registry.Schedule(CleanupJobName, "17 * * * *", s.cleanUpMedia)
}
