// Package sample generates valid, varied documents from a seed, for tests and benchmarks.
package sample

import (
	"fmt"
	"math"
	"math/rand/v2"
	"strings"
	"time"

	"github.com/google/uuid"
)

// Object is a JSON object.
type Object = map[string]any

// Types lists the document types.
var Types = []string{"exercise", "session", "matchSetup", "event", "note", "team"}

var (
	sports    = []string{"football", "futsal", "basketball", "handball", "hockey"}
	itemTypes = []string{"playerA", "playerA", "playerB", "playerB", "cone", "ball", "goalkeeper", "line"}
	words     = strings.Fields(`press overlap rondo switch finish transition wide channel pivot screen cut recover
		compact support angle tempo receive scan shield break zone counter third runner keeper build drive delay`)
)

// Generator makes documents for one club. The seed fixes their content; ids are always new.
type Generator struct {
	ClubID uuid.UUID
	random *rand.Rand
}

// NewGenerator returns a Generator.
func NewGenerator(clubID uuid.UUID, seed uint64) *Generator {
	return &Generator{ClubID: clubID, random: rand.New(rand.NewPCG(seed, seed))}
}

// NewDocument returns an unsaved document. An exercise is about 4 KB.
func (g *Generator) NewDocument(documentType string) Object {
	date := time.Date(2026, 8, 1, 17, 0, 0, 0, time.UTC).AddDate(0, 0, g.random.IntN(300))
	var document Object
	switch documentType {
	case "exercise":
		return g.NewExercise(2+g.random.IntN(3), 10+g.random.IntN(8))
	case "session":
		document = Object{
			"sport": g.pick(sports), "title": g.newText(3), "date": date.Format(time.DateOnly), "team": "U15",
			"exerciseIds": []string{uuid.NewString(), uuid.NewString(), uuid.NewString()}, "notes": g.newText(30),
		}
	case "matchSetup":
		document = Object{
			"sport": g.pick(sports), "opponent": g.newText(2), "date": date.Format(time.DateOnly),
			"formationFrame": g.newFrame(0, 11), "starters": []string{"Ada", "Bo"}, "subs": []string{"Cy"}, "notes": g.newText(20),
		}
	case "event":
		document = Object{"type": "training", "title": g.newText(3), "start": date, "end": date.Add(90 * time.Minute), "location": g.newText(2)}
	case "note":
		document = Object{"title": g.newText(3), "body": g.newText(40)}
	case "team":
		document = Object{"name": g.newText(2), "sport": g.pick(sports), "size": 5, "players": []Object{{"id": "p1", "name": "Ada", "number": 7}}}
	default:
		panic("unknown document type " + documentType)
	}
	return g.addMetadata(documentType, document)
}

// NewExercise returns an unsaved exercise with a board of the given size.
func (g *Generator) NewExercise(frameCount, itemCount int) Object {
	frames := make([]Object, frameCount)
	for index := range frames {
		frames[index] = g.newFrame(index, itemCount)
	}
	return g.addMetadata("exercise", Object{
		"sport": g.pick(sports), "kind": "exercise", "title": g.newText(3), "description": g.newText(40),
		"objectives": []string{g.newText(6), g.newText(6)}, "tags": []string{g.pick(words), g.pick(words)},
		"durationMin": 9, "playerCount": itemCount, "series": 3, "reps": 4, "workSec": 30, "restSec": 15, "frames": frames,
	})
}

// NewSeasons returns, for each season, 300 exercises (3 of them 30 frames of 60 items), 150 sessions and 400 events.
func (g *Generator) NewSeasons(seasonCount int) []Object {
	var documents []Object
	for range seasonCount {
		for range 3 {
			documents = append(documents, g.NewExercise(30, 60))
		}
		for range 297 {
			documents = append(documents, g.NewDocument("exercise"))
		}
		for range 150 {
			documents = append(documents, g.NewDocument("session"))
		}
		for range 400 {
			documents = append(documents, g.NewDocument("event"))
		}
	}
	return documents
}

// GetPath returns the route that writes document.
func GetPath(document Object) string {
	return fmt.Sprintf("/docs/%s/%s", document["documentType"], document["id"])
}

func (g *Generator) addMetadata(documentType string, document Object) Object {
	document["id"] = uuid.NewString()
	document["documentType"] = documentType
	document["clubId"] = g.ClubID.String()
	document["version"] = 0
	document["updatedAt"] = "2026-08-01T12:00:00.000Z"
	document["deleted"] = false
	return document
}

func (g *Generator) newFrame(index, itemCount int) Object {
	items := make([]Object, itemCount)
	for itemIndex := range items {
		item := Object{
			"id": fmt.Sprintf("item-%d", itemIndex), "type": itemTypes[itemIndex%len(itemTypes)], "label": fmt.Sprint(itemIndex + 1),
			"x": g.newCoordinate(), "y": g.newCoordinate(),
		}
		if item["type"] == "line" {
			item["lineStyle"], item["x2"], item["y2"] = "pass", g.newCoordinate(), g.newCoordinate()
		}
		if g.random.IntN(2) == 0 {
			item["isKeyframed"] = true
		}
		items[itemIndex] = item
	}
	return Object{"index": index, "durationMs": 200 + 100*g.random.IntN(30), "items": items}
}

func (g *Generator) newCoordinate() float64 {
	return math.Round(g.random.Float64()*1e4) / 1e4
}

func (g *Generator) newText(wordCount int) string {
	text := make([]string, wordCount)
	for index := range text {
		text[index] = g.pick(words)
	}
	return strings.Join(text, " ")
}

func (g *Generator) pick(options []string) string {
	return options[g.random.IntN(len(options))]
}
