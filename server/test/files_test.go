package test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/api"
	"chalkline.app/server/dev/sample"
	"chalkline.app/server/dev/standin"
	"chalkline.app/server/dev/testserver"
)

func waitForExport(club *testserver.Club) api.ClubExport {
	export := testserver.Decode[api.ClubExport](club.Admin.Call("POST", club.Path+"/exports", nil))
	club.Admin.Server.WaitUntil("the export is finished", func() bool {
		export = testserver.Decode[api.ClubExport](club.Admin.Call("GET", club.Path+"/exports/"+export.ID.String(), nil))
		return export.Status != api.ClubExportStatusPending
	})
	return export
}

func TestAMemberDownloadsTheUploadedCrest(t *testing.T) {
	club := startServer(t).CreateClub()
	body := testserver.NewCrestBody(64)

	changed := testserver.Decode[api.Club](club.Admin.Call("PUT", club.Path+"/crest", body))

	crest := testserver.Decode[api.Crest](club.AddMember("viewer").Call("GET", club.Path+"/crest", nil))
	assert.Equal(t, api.Crest{CrestVersion: *changed.CrestVersion, ContentType: "image/png", ImageBase64: body["imageBase64"].(string)}, crest)
}

func TestACrestOfExactly2MBIsAccepted(t *testing.T) {
	club := startServer(t).CreateClub()
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	file.Write(make([]byte, 2<<20-file.Len()))

	club.Admin.Call("PUT", club.Path+"/crest", Object{"imageBase64": file.Bytes()}).RequireStatus(http.StatusOK)
}

func TestACrestOver2MBIsTooLarge(t *testing.T) {
	club := startServer(t).CreateClub()

	for _, byteCount := range []int{2<<20 + 1, 2<<20 + 1000} {
		response := club.Admin.Call("PUT", club.Path+"/crest", Object{"imageBase64": make([]byte, byteCount)})
		assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "payload_too_large").Message, "2 MB")
	}
}

func TestACrestMustBeAPNGOrJPEGOfBoundedSize(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()

	for _, body := range []Object{{"imageBase64": []byte("<svg/>")}, {"imageBase64": "not base64!"}, testserver.NewCrestBody(4097)} {
		club.Admin.Call("PUT", club.Path+"/crest", body).RequireError(http.StatusUnprocessableEntity, "invalid_image")
	}

	assert.Empty(t, server.ListFileKeys())
}

func TestReplacingTheCrestDeletesTheOldFile(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()
	club.Admin.Call("PUT", club.Path+"/crest", testserver.NewCrestBody(8))

	changed := testserver.Decode[api.Club](club.Admin.Call("PUT", club.Path+"/crest", testserver.NewCrestBody(16)))

	server.WaitUntil("one file is left", func() bool { return len(server.ListFileKeys()) == 1 })
	assert.Contains(t, server.ListFileKeys()[0], *changed.CrestVersion)
}

func TestADeletedCrestIsNotFound(t *testing.T) {
	club := startServer(t).CreateClub()
	club.Admin.Call("PUT", club.Path+"/crest", testserver.NewCrestBody(8))

	changed := testserver.Decode[api.Club](club.Admin.Call("DELETE", club.Path+"/crest", nil))

	assert.Nil(t, changed.CrestVersion)
	club.Admin.Call("GET", club.Path+"/crest", nil).RequireError(http.StatusNotFound, "not_found")
}

func TestAnExportHoldsAllOfTheClubsDocumentsAndNoOthers(t *testing.T) {
	club := startServer(t).CreateClub()
	var expected []Object
	for _, documentType := range sample.Types {
		expected = append(expected, club.Admin.Save(club.NewDocument(documentType)).Document)
	}
	club.Admin.Save(club.Admin.CreateClub("Other").NewDocument("note"))

	download := club.Admin.Server.Download(*waitForExport(club).DownloadURL)

	assert.Equal(t, expected, testserver.Decode[struct{ Documents []Object }](download).Documents)
}

func TestAnExportLinkExpiresAfter15Minutes(t *testing.T) {
	link, err := url.Parse(*waitForExport(startServer(t).CreateClub()).DownloadURL)

	require.NoError(t, err)
	assert.Equal(t, "900", link.Query().Get("X-Amz-Expires"))
}

func TestAnExportCannotBeReadThroughAnotherClub(t *testing.T) {
	server := startServer(t)
	export, other := waitForExport(server.CreateClub()), server.CreateClub()

	other.Admin.Call("GET", other.Path+"/exports/"+export.ID.String(), nil).RequireError(http.StatusNotFound, "not_found")
}

func TestAnExportFailsWhenTheObjectStoreKeepsRefusingIt(t *testing.T) {
	server := startServer(t)
	require.NoError(t, server.Files.DeleteBucket(standin.Bucket))

	assert.Equal(t, api.ClubExportStatusFailed, waitForExport(server.CreateClub()).Status)
}

func TestDeletingAClubDeletesOnlyItsFiles(t *testing.T) {
	server := startServer(t)
	deleted, kept := server.CreateClub(), server.CreateClub()
	deleted.Admin.Call("PUT", deleted.Path+"/crest", testserver.NewCrestBody(8))
	waitForExport(deleted)
	kept.Admin.Call("PUT", kept.Path+"/crest", testserver.NewCrestBody(8))

	deleted.Admin.Call("DELETE", deleted.Path, nil)

	server.WaitUntil("one file is left", func() bool { return len(server.ListFileKeys()) == 1 })
	assert.Contains(t, server.ListFileKeys()[0], kept.ClubID.String())
}
