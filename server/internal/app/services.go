package app

import (
	"gorm.io/gorm"

	"verandah/server/internal/account"
	"verandah/server/internal/auth"
	"verandah/server/internal/bond"
	"verandah/server/internal/chat"
	"verandah/server/internal/httpapi"
	"verandah/server/internal/inspection"
	"verandah/server/internal/job"
	"verandah/server/internal/listing"
	"verandah/server/internal/media"
	"verandah/server/internal/moderation"
	"verandah/server/internal/notification"
	"verandah/server/internal/report"
	"verandah/server/internal/roommate"
	"verandah/server/internal/saved"
	"verandah/server/internal/verification"
)

func newServices(dependencies Dependencies, db *gorm.DB, jobs *job.Queue) httpapi.Services {
	var services httpapi.Services
	services.Auth = &auth.Service{
		DB: db, Clock: dependencies.Clock, Limits: dependencies.Limits, SMSSender: dependencies.SMSSender, Secret: dependencies.Secret,
	}
	services.Notifications = &notification.Service{
		DB: db, Clock: dependencies.Clock, Jobs: jobs, PushSender: dependencies.PushSender, Logger: dependencies.Logger,
	}
	services.Media = &media.Service{
		DB: db, Clock: dependencies.Clock, Jobs: jobs, Bucket: dependencies.Bucket, Limits: dependencies.Limits, Logger: dependencies.Logger,
	}
	services.Reports = &report.Service{
		DB: db, Clock: dependencies.Clock, Limits: dependencies.Limits,
		Media: services.Media,
	}
	services.Bond = &bond.Service{
		DB: db, Clock: dependencies.Clock, Jobs: jobs, Limits: dependencies.Limits, Logger: dependencies.Logger,
		Media: services.Media, Notifications: services.Notifications,
	}
	services.Chat = &chat.Service{
		DB: db, Clock: dependencies.Clock, Limits: dependencies.Limits, Translator: dependencies.Translator, Logger: dependencies.Logger,
		Notifications: services.Notifications, Reports: services.Reports,
	}
	services.Inspections = &inspection.Service{
		DB: db, Clock: dependencies.Clock, Limits: dependencies.Limits,
		Notifications: services.Notifications,
	}
	services.Listings = &listing.Service{
		DB: db, Clock: dependencies.Clock, Jobs: jobs, Limits: dependencies.Limits, Router: dependencies.Router, Translator: dependencies.Translator,
		Media: services.Media, Notifications: services.Notifications, Inspections: services.Inspections,
	}
	services.Verification = &verification.Service{
		DB: db, Clock: dependencies.Clock, MailSender: dependencies.MailSender,
		Auth: services.Auth, Media: services.Media,
	}
	services.Roommates = &roommate.Service{
		DB: db, Clock: dependencies.Clock, Limits: dependencies.Limits,
		Chat: services.Chat, Notifications: services.Notifications,
	}
	services.Saved = &saved.Service{
		DB:            db,
		Notifications: services.Notifications,
	}
	services.Accounts = &account.Service{
		DB: db, Clock: dependencies.Clock,
		Auth: services.Auth, Media: services.Media, Chat: services.Chat, Inspections: services.Inspections, Listings: services.Listings, Roommates: services.Roommates,
	}
	services.Moderation = &moderation.Service{
		DB:            db,
		Notifications: services.Notifications, Reports: services.Reports, Verification: services.Verification, Listings: services.Listings, Accounts: services.Accounts,
	}
	return services
}

func registerJobs(services httpapi.Services, registry *job.Registry) {
	services.Auth.RegisterJobs(registry)
	services.Notifications.RegisterJobs(registry)
	services.Media.RegisterJobs(registry)
	services.Reports.RegisterJobs(registry)
	services.Bond.RegisterJobs(registry)
	services.Inspections.RegisterJobs(registry)
	services.Listings.RegisterJobs(registry)
	services.Verification.RegisterJobs(registry)
	services.Saved.RegisterJobs(registry)
}
