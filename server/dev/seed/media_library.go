package seed

import (
	"context"
	"embed"
	"fmt"
	"io/fs"
	"os/exec"
	"path"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"verandah/server/internal/media"
	"verandah/server/internal/model"
)

const videoName = "walkthrough.mp4"

// dataFiles holds the sample listings and their pictures, which are computer renders of no real property.
//
//go:embed data
var dataFiles embed.FS

// mediaLibrary maps a file name in data/ to its stored row.
type mediaLibrary map[string]model.Media

// storeSampleMedia processes each sample file once. Without ffmpeg it leaves out the video.
func (s *seeder) storeSampleMedia(ctx context.Context) (mediaLibrary, error) {
	paths, err := fs.Glob(dataFiles, "data/*.jpg")
	if err != nil {
		return nil, err
	}
	if _, err := exec.LookPath("ffmpeg"); err == nil {
		paths = append(paths, "data/"+videoName)
	}

	rows := make([]model.Media, len(paths))
	var group errgroup.Group
	for index, filePath := range paths {
		group.Go(func() error {
			file, err := dataFiles.Open(filePath)
			if err != nil {
				return err
			}
			defer file.Close()
			upload := media.Upload{ID: uuid.New(), OwnerID: s.users[hostName].ID, Purpose: model.MediaListingPhoto, Content: file}
			if path.Base(filePath) == videoName {
				upload.Purpose = model.MediaListingVideo
			}
			rows[index], err = s.app.Media.Store(ctx, upload)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, fmt.Errorf("store sample media: %w", err)
	}

	library := mediaLibrary{}
	for index, filePath := range paths {
		library[path.Base(filePath)] = rows[index]
	}
	return library, nil
}

func (l mediaLibrary) has(name string) bool {
	_, isFound := l[name]
	return isFound
}

// attachCopy gives ownerID a media row that shares the named file's blobs.
func (l mediaLibrary) attachCopy(tx *gorm.DB, name string, ownerID uuid.UUID) (uuid.UUID, error) {
	row, isFound := l[name]
	if !isFound {
		return uuid.Nil, fmt.Errorf("no sample file has name %q", name)
	}
	now := tx.NowFunc()
	row.ID, row.OwnerID, row.AttachedAt, row.CreatedAt = uuid.New(), &ownerID, &now, now
	return row.ID, tx.Create(&row).Error
}
