//go:build unix

package main

import "syscall"

// The media directory holds ID images, and fileblob has no option for the mode of its files.
func init() {
	syscall.Umask(0o077)
}
